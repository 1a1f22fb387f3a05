export default function OfferDetailScreen(): null {
  return null;
}
