import jsQR from 'jsqr';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { CodeScannerProps, ScannerError } from '../../../services/ports/CodeScanner';

const FRAME_INTERVAL_MS = 100;

const PREVIEW_STYLE: CSSProperties = { position: 'absolute', inset: 0, background: '#3b3b3b' };
const CONTROLS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: '0 0 auto',
  padding: '6px 14px',
  background: '#ffe58a',
  color: '#000000',
  font: '11px/20px monospace',
};

async function decodeQrCode(file: File): Promise<string | undefined> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** A fake camera: reports the QR code of a chosen image on every frame, as a real camera would. */
export default function BrowserCodeScanner({
  onScan,
  renderError,
  children,
}: CodeScannerProps): ReactElement {
  const [image, setImage] = useState<{ qrValue?: string }>();
  const [error, setError] = useState<ScannerError>();
  const reportFrame = useEffectEvent(() => {
    if (image?.qrValue && !error) {
      onScan(image.qrValue);
    }
  });

  useEffect(() => {
    const timer = setInterval(() => reportFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function loadImage(file: File | undefined): Promise<void> {
    setImage(file && { qrValue: await decodeQrCode(file).catch(() => undefined) });
  }

  if (error) {
    return renderError(error);
  }
  return (
    <>
      <div style={PREVIEW_STYLE} />
      {children}
      <details data-dev-tool style={CONTROLS_STYLE}>
        <summary>Fake camera (dev only)</summary>
        <input
          type="file"
          accept="image/*"
          aria-label="QR image"
          onChange={event => void loadImage(event.target.files?.[0])}
        />
        {image && !image.qrValue && <div>No QR code in this image.</div>}
        <button
          onClick={() =>
            setError({ code: 'permissionRequired', requestPermission: () => setError(undefined) })
          }
        >
          [Deny once]
        </button>{' '}
        <button onClick={() => setError({ code: 'permissionBlocked' })}>[Deny always]</button>{' '}
        <button onClick={() => setError({ code: 'cameraUnavailable' })}>[No camera]</button>
      </details>
    </>
  );
}
