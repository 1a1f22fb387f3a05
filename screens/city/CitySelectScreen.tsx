export default function CitySelectScreen(): null {
  return null;
}
