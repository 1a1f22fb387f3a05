import sharp from 'sharp';
import { listIconNames, PICTURE_HEIGHT, PICTURE_WIDTH } from './svg.ts';

/** Rasterizes the SVG markup of `scene` to a JPEG file. */
export async function renderPicture(scene: string): Promise<Buffer> {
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
  return sharp(Buffer.from(svg)).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
}
