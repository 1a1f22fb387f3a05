export default function BrowserCodeScanner(): null {
  return null;
}
