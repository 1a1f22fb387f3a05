export default function SupportThreadsScreen(): null {
  return null;
}
