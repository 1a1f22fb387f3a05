export default function ReviewScreen(): null {
  return null;
}
