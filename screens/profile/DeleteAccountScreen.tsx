export default function DeleteAccountScreen(): null {
  return null;
}
