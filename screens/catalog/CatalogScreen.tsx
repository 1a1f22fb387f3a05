export default function CatalogScreen(): null {
  return null;
}
