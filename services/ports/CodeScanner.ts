export interface CodeScannerProps {
  onScan: (value: string) => void;
}
