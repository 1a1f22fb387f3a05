import sharp from 'sharp';
import type { PhotoSize } from '../../../shared/contract/photos.ts';

const MAX_SIDE_PIXELS: Record<PhotoSize, number> = { card: 800, full: 1600 };

function encodeImage(image: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(image, { autoOrient: true })
    .resize(MAX_SIDE_PIXELS[size], MAX_SIDE_PIXELS[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .webp()
    .toBuffer();
}

export async function transcodePhoto(image: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const full = await encodeImage(image, 'full');
  return { full, card: await encodeImage(full, 'card') };
}
