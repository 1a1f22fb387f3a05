export default function CodeCheckScreen(): null {
  return null;
}
