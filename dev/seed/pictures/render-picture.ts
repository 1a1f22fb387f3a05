import sharp from 'sharp';
import type { PhotoSize } from '../../../shared/contract/photos.ts';
import { listIconNames, PICTURE_HEIGHT, PICTURE_WIDTH } from './svg.ts';

const CARD_WIDTH = 800;
const WEBP_OPTIONS = { quality: 86, effort: 1 };

export type PictureImages = Record<PhotoSize, Buffer>;

/** Rasterizes the SVG markup of `scene` to a WebP file per size, as the server stores photos. */
export async function renderPicture(scene: string): Promise<PictureImages> {
  // The icon set is 25 MB of JSON, which a start with cached pictures does not need.
  const { icons: iconSet } = await import('@iconify-json/noto');
  const symbols = listIconNames(scene).map(name => {
    const icon = iconSet.icons[name];
    if (!icon) {
      throw new Error(`Noto Emoji has no icon named "${name}"`);
    }
    return `<symbol id="icon-${name}" viewBox="0 0 ${iconSet.width} ${iconSet.height}">${icon.body}</symbol>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">
    ${symbols.join('')}${scene}</svg>`;
  const { data, info } = await sharp(Buffer.from(svg))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    full: await sharp(data, { raw: info }).webp(WEBP_OPTIONS).toBuffer(),
    card: await sharp(data, { raw: info }).resize(CARD_WIDTH).webp(WEBP_OPTIONS).toBuffer(),
  };
}
