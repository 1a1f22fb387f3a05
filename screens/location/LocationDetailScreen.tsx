export default function LocationDetailScreen(): null {
  return null;
}
