import { createReadStream } from 'node:fs';
import { buffer as readStream } from 'node:stream/consumers';
import fastq from 'fastq';
import sharp, { type Metadata } from 'sharp';
import type { PhotoSize } from '../../../shared/contract/photos.ts';
import { MAX_PHOTO_PIXELS } from '../../../shared/rules/limits.ts';
import { DomainError } from '../common/domain-error.ts';

/** The contents or the path of an image file. */
export type PhotoSource = Buffer | string;

const MAX_SIDE_PIXELS: Record<PhotoSize, number> = { card: 800, full: 1600 };

/** The leading bytes of JPEG, PNG and WebP files, in hexadecimal. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

/** Fits any baseline JPEG or 8-bit PNG photo, and a progressive JPEG of 28 megapixels. */
const MAX_DECODER_BYTES = 84_000_000;
/** Approximate number of rows that libvips buffers while it streams an image. */
const STREAMED_ROW_COUNT = 1500;
const MAX_QUEUE_LENGTH = 64;

// Each upload is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

/** A concurrency of 1 makes peak memory independent of the number of parallel uploads. */
const encodingQueue = fastq.promise(encodeAllSizes, 1);

function throwCorruptPhotoError(): never {
  throw new DomainError('PHOTO_CORRUPT');
}

async function readSignature(source: PhotoSource): Promise<string> {
  const bytes = Buffer.isBuffer(source)
    ? source
    : await readStream(createReadStream(source, { end: SIGNATURE_BYTES - 1 }));
  return bytes.toString('hex', 0, SIGNATURE_BYTES);
}

/** Progressive, interlaced and WebP files cannot be streamed: the decoder can hold every row. */
function estimateDecoderBytes(metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = metadata;
  if (format === 'webp') {
    return width * height * 4;
  }
  if (format === 'jpeg' && isProgressive) {
    // Coefficients take 2 bytes each, and 4:2:0 subsampling halves their number.
    return width * height * channels * (chromaSubsampling === '4:2:0' ? 1 : 2);
  }
  const rowCount = isProgressive ? height : STREAMED_ROW_COUNT;
  return width * rowCount * channels * (depth === 'ushort' ? 2 : 1);
}

function encodeSize(source: PhotoSource, size: PhotoSize): Promise<Buffer> {
  const maxSide = MAX_SIDE_PIXELS[size];
  return sharp(source, { autoOrient: true })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ effort: 2 })
    .toBuffer();
}

async function encodeAllSizes(source: PhotoSource): Promise<Record<PhotoSize, Buffer>> {
  const full = await encodeSize(source, 'full');
  return { full, card: await encodeSize(full, 'card') };
}

/** Returns an upright, opaque sRGB WebP without metadata in each size. */
export async function transcodePhoto(source: PhotoSource): Promise<Record<PhotoSize, Buffer>> {
  // Checked first so that the other parsers of libvips, such as SVG, never read an upload.
  if (!SUPPORTED_SIGNATURE.test(await readSignature(source).catch(throwCorruptPhotoError))) {
    throw new DomainError('PHOTO_FORMAT_UNSUPPORTED');
  }
  const metadata = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptPhotoError);
  if (
    metadata.width * metadata.height > MAX_PHOTO_PIXELS ||
    estimateDecoderBytes(metadata) > MAX_DECODER_BYTES
  ) {
    throw new DomainError('PHOTO_TOO_LARGE');
  }
  if (encodingQueue.length() >= MAX_QUEUE_LENGTH) {
    throw new DomainError('SERVICE_UNAVAILABLE');
  }
  return encodingQueue.push(source).catch(throwCorruptPhotoError);
}
