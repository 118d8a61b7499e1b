import { SaveFormat } from 'expo-image-manipulator';

/** A JPEG turns transparency black, and a phone cannot paint behind a picture, so one that may have any stays a PNG. */
export const withoutBlackBackground = (context, uri) => ({
  context,
  format: /\.(png|webp|gif|avif)$/i.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG,
});
