import sharp from 'sharp';
import type { HttpClient } from './http-client.ts';

/** Returns a sharp pipeline with a single-colour image. */
export function createImage(overrides = {}) {
  return sharp({
    create: { width: 60, height: 40, channels: 3, background: '#c8501e', ...overrides },
  });
}

export function buildPhotoForm(file: Buffer | string, purpose = 'offer') {
  const form = new FormData();
  form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  form.append('purpose', purpose);
  return form;
}

/** Returns the URL of the uploaded photo. */
export async function uploadPhoto(
  client: HttpClient,
  purpose = 'offer',
  image = createImage().jpeg(),
) {
  const { url } = await client.post('/v1/photos', buildPhotoForm(await image.toBuffer(), purpose));
  return url;
}
