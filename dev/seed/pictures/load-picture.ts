import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { type PictureImages, renderPicture } from './render-picture.ts';

const CACHE_DIRECTORY = join(import.meta.dirname, '../../../.cache/demo-pictures');

/** Returns the result of `renderPicture`, cached on disk by the hash of `scene`. */
export async function loadPicture(scene: string): Promise<PictureImages> {
  const cachePath = join(CACHE_DIRECTORY, hash('sha256', scene));
  if (existsSync(cachePath)) {
    return deserialize(await readFile(cachePath)) as PictureImages;
  }
  const images = await renderPicture(scene);
  // The rename is atomic, so a concurrent or interrupted run never reads a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(images));
  await rename(temporaryPath, cachePath);
  return images;
}
