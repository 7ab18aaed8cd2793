import { IMAGE_CONTENT_TYPES } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { createBoundedQueue } from '../../infrastructure/workers/bounded-queue.ts';

const MAX_MEGAPIXELS = 50;
const FULL_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 720;

// Decoding one image can take over 100 MB, which sharp's cache would retain.
const runQueued = createBoundedQueue({ concurrency: 1, maxWaitingCount: 16 });
sharp.cache(false);

interface ProcessedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** sharp writes no metadata by default, which removes the GPS position. */
function resizeToJpeg(content: Buffer, edgePixels: number): Sharp {
  // By default sharp also fails on decoder warnings, which some cameras' valid JPEGs cause.
  return sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 });
}

async function assertPixelLimit(content: Buffer): Promise<void> {
  const { width, height, depth, isProgressive } = await sharp(content, {
    failOn: 'error',
    limitInputPixels: false,
  }).metadata();
  // An interlaced image is decoded whole, and 16 bits per channel take twice the memory.
  const memoryFactor = (isProgressive ? 2 : 1) * (depth === 'ushort' ? 2 : 1);
  const maxMegapixels = Math.ceil(MAX_MEGAPIXELS / memoryFactor);
  if (width * height > maxMegapixels * 1_000_000) {
    throw new ApiError('PHOTO_TOO_MANY_PIXELS', { width, height, maxMegapixels });
  }
}

async function resizePhoto(content: Buffer): Promise<ProcessedPhoto> {
  const { data: full, info } = await resizeToJpeg(content, FULL_EDGE_PIXELS).toBuffer({
    resolveWithObject: true,
  });
  const thumbnail = await resizeToJpeg(full, THUMBNAIL_EDGE_PIXELS).toBuffer();
  return { full, thumbnail, width: info.width, height: info.height };
}

export async function processPhoto(content: Buffer): Promise<ProcessedPhoto> {
  // Checked before sharp reads the bytes, because sharp also accepts SVG.
  const fileType = await fileTypeFromBuffer(content);
  if (fileType === undefined || !IMAGE_CONTENT_TYPES.includes(fileType.mime)) {
    throw new ApiError('PHOTO_INVALID', { contentType: fileType?.mime ?? 'unknown' });
  }
  try {
    await assertPixelLimit(content);
    return await runQueued(() => resizePhoto(content));
  } catch (cause) {
    throw cause instanceof ApiError
      ? cause
      : new ApiError('PHOTO_INVALID', { contentType: fileType.mime }, { cause });
  }
}
