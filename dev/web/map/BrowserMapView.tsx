export default function BrowserMapView(): null {
  return null;
}
