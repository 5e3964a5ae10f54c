import { LIMITS, type PhotoSize } from '@porchplate/contract';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../../infrastructure/apiError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_EDGE_PIXELS = 1600;

// The cache would keep decoded photos in memory, and each upload is read only once.
sharp.cache(false);

function createUnsupportedError(received: string): ApiError {
  return new ApiError('unsupported_media_type', `file must be a JPEG, PNG or WebP image, received ${received}`, {
    field: 'file',
  });
}

function assertAccepted({ format, width, height }: Metadata): void {
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createUnsupportedError(format === 'heif' ? 'HEIC or AVIF' : format);
  }
  if (width * height > LIMITS.maxPhotoPixels) {
    throw new ApiError(
      'photo_too_large',
      `file must have at most ${LIMITS.maxPhotoPixels} pixels, received ${width}x${height}`,
      { field: 'file' },
    );
  }
}

/** Encodes each size upright and in sRGB. sharp writes no metadata unless asked to. */
export async function encodePhoto(bytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (bytes.length === 0) {
    throw createUnsupportedError('an empty file');
  }
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(createUnsupportedError('an unknown format')));
  assertAccepted(metadata);

  const { data: pixels, info } = await sharp(bytes, { failOn: 'truncated' })
    .autoOrient()
    .resize(FULL_EDGE_PIXELS, FULL_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(createUnsupportedError(`a damaged ${metadata.format} file`)));

  const image = sharp(pixels, { raw: { width: info.width, height: info.height, channels: info.channels } });
  return {
    full: await image.clone().webp({ quality: 78, effort: 2 }).toBuffer(),
    card: await image.clone().resize(840, 440, { withoutEnlargement: true }).webp({ quality: 66 }).toBuffer(),
    thumbnail: await image.clone().resize(240, 240, { withoutEnlargement: true }).webp({ quality: 72 }).toBuffer(),
  };
}
