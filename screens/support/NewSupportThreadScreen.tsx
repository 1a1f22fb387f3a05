export default function NewSupportThreadScreen(): null {
  return null;
}
