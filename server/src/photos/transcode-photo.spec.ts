import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../../../test/setup/test-photos.ts';
import { transcodePhoto } from './transcode-photo.ts';

const COLOR_TOLERANCE = 20;
const NOISE = { width: 400, height: 400, noise: { type: 'gaussian', mean: 128, sigma: 30 } };

async function transcodeImage(image) {
  const { full } = await transcodePhoto(await image.toBuffer());
  return sharp(full);
}

async function expectTopLeftColor(image, expectedRgb) {
  const pixels = await image.raw().toBuffer();
  const differences = expectedRgb.map((value, index) => Math.abs(pixels[index] - value));
  expect(Math.max(...differences)).toBeLessThan(COLOR_TOLERANCE);
}

test.for([
  ['JPEG', createImage().jpeg()],
  ['progressive JPEG', createImage().jpeg({ progressive: true })],
  ['CMYK JPEG', createImage().toColourspace('cmyk').jpeg()],
  ['CMYK JPEG with a profile', createImage().withIccProfile('cmyk').jpeg()],
  ['Display P3 JPEG', createImage().withIccProfile('p3').jpeg()],
  ['PNG', createImage().png()],
  ['16-bit PNG', createImage().toColourspace('rgb16').png()],
  ['WebP', createImage().webp()],
])('keeps the colour of a %s', async ([, image]) => {
  await expectTopLeftColor(await transcodeImage(image), [200, 80, 30]);
});

test('turns transparent pixels white', async () => {
  const image = createImage({ channels: 4, background: '#00000000' }).png();

  await expectTopLeftColor(await transcodeImage(image), [255, 255, 255]);
});

test('applies the EXIF orientation', async () => {
  const image = createImage()
    .extend({ bottom: 40, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg();

  const upright = await transcodeImage(image);

  expect(await upright.metadata()).toMatchObject({ width: 80, height: 60 });
  await expectTopLeftColor(upright, [0, 0, 255]);
});

test('removes EXIF data, including the GPS position', async () => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 14/1 33/1' } })
    .jpeg();

  const transcoded = await transcodeImage(image);

  expect(await transcoded.metadata()).not.toHaveProperty('exif');
});

test('accepts exactly 64 megapixels', async () => {
  const transcoded = await transcodeImage(
    createImage({ width: 8000, height: 8000 }).jpeg({ optimiseCoding: false }),
  );

  expect(await transcoded.metadata()).toMatchObject({ width: 1600, height: 1600 });
});

test.for([
  [
    'more than 64 megapixels',
    createImage({ width: 8001, height: 8000 }).jpeg({ optimiseCoding: false }),
  ],
  ['rows that are too wide to stream', createImage({ width: 200_000, height: 10 }).png()],
  [
    'a progressive scan that exceeds the memory limit',
    createImage({ width: 5000, height: 5000 }).jpeg({
      progressive: true,
      chromaSubsampling: '4:4:4',
    }),
  ],
])('rejects an image with %s', async ([, image]) => {
  await expect(transcodeImage(image)).rejects.toMatchObject({ code: 'PHOTO_TOO_LARGE' });
});

test.for(['jpeg', 'png', 'webp'])('rejects a truncated %s file', async format => {
  const file = await createImage(NOISE).toFormat(format).toBuffer();

  await expect(transcodePhoto(file.subarray(0, -1000))).rejects.toMatchObject({
    code: 'PHOTO_CORRUPT',
  });
});

test.for([
  ['an empty file', Buffer.alloc(0)],
  ['a HEIC file', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['a GIF file', await createImage().gif().toBuffer()],
])('rejects %s as unsupported', async ([, file]) => {
  await expect(transcodePhoto(file)).rejects.toMatchObject({ code: 'PHOTO_FORMAT_UNSUPPORTED' });
});

test('rejects photos beyond the queue limit instead of delaying them', async () => {
  const file = await createImage().jpeg().toBuffer();

  const results = await Promise.allSettled(Array.from({ length: 200 }, () => transcodePhoto(file)));

  expect(new Set(results.map(result => result.reason?.code ?? result.status))).toEqual(
    new Set(['fulfilled', 'SERVICE_UNAVAILABLE']),
  );
});
