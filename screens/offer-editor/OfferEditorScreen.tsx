export default function OfferEditorScreen(): null {
  return null;
}
