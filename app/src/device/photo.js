import { AppError } from '@store-staff/core/errors';
import { t } from '@store-staff/core/language';
import { MAX_PHOTO_BYTES, PHOTO_SIZE_PX } from '@store-staff/core/limits';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { withoutBlackBackground } from './transparency';

const JPEG_QUALITY = 0.85;

/** The chosen picture's URI, or null. The system's picker needs no permission to read the gallery. */
export const pickFromGallery = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0].uri ?? null;
};

/** Renders a picture for `read`, then frees it: decoded, a photo takes tens of megabytes that JavaScript cannot see. */
const withRendered = async (context, read) => {
  let picture;
  try {
    picture = await context.renderAsync();
    return await read(picture);
  } finally {
    context.release();
    picture?.release();
  }
};

const sizeOf = ({ width, height }) => ({ width, height });

const squareBase64 = async (uri) => {
  // The decoded size, since a picker may report the size from before the picture was turned upright.
  const { width, height } = await withRendered(ImageManipulator.manipulate(uri), sizeOf);
  const side = Math.min(width, height);
  const square = ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX });
  const { context, format } = withoutBlackBackground(square, uri);
  const { base64 } = await withRendered(context, (picture) =>
    picture.saveAsync({ format, compress: JPEG_QUALITY, base64: true }),
  );
  return base64;
};

/** The middle square of a picture as the bytes of a 512 px image, which leaves its location tags behind. */
export const preparePhoto = async (uri) => {
  const base64 = await squareBase64(uri).catch(() => {
    throw new AppError('invalid', { message: t('This picture could not be read. Choose another') });
  });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError('too_large', {
      message: t('This photo is over 2 MB even after resizing. Choose another'),
    });
  }
  return bytes;
};

export const toDataUri = (buffer, contentType) =>
  `data:${contentType};base64,${btoa(Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join(''))}`;
