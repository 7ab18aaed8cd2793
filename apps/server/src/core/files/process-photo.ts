import { IMAGE_CONTENT_TYPES } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';

const MAX_MEGAPIXELS = 50;
const FULL_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 720;

interface ProcessedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** sharp writes no metadata by default, which removes the GPS position. */
function resizeToJpeg(content: Buffer, edgePixels: number): Sharp {
  return sharp(content)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 });
}

export async function processPhoto(content: Buffer): Promise<ProcessedPhoto> {
  // Checked before sharp reads the bytes, because sharp also accepts SVG.
  const fileType = await fileTypeFromBuffer(content);
  if (fileType === undefined || !IMAGE_CONTENT_TYPES.includes(fileType.mime)) {
    throw new ApiError('PHOTO_INVALID', { contentType: fileType?.mime ?? 'unknown' });
  }
  try {
    const { width, height } = await sharp(content, { limitInputPixels: false }).metadata();
    if (width * height > MAX_MEGAPIXELS * 1_000_000) {
      throw new ApiError('PHOTO_TOO_MANY_PIXELS', { width, height, maxMegapixels: MAX_MEGAPIXELS });
    }
    const { data: full, info } = await resizeToJpeg(content, FULL_EDGE_PIXELS).toBuffer({
      resolveWithObject: true,
    });
    const thumbnail = await resizeToJpeg(full, THUMBNAIL_EDGE_PIXELS).toBuffer();
    return { full, thumbnail, width: info.width, height: info.height };
  } catch (cause) {
    throw cause instanceof ApiError
      ? cause
      : new ApiError('PHOTO_INVALID', { contentType: fileType.mime }, { cause });
  }
}
