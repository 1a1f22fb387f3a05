export default function FavoritesScreen(): null {
  return null;
}
