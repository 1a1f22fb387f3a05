export default function OrderDetailScreen(): null {
  return null;
}
