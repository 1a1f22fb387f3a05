export default function LocationEditorScreen(): null {
  return null;
}
