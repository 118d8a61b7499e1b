import { PHOTO_SIZE_PX } from '@store-staff/core/limits';
import { SaveFormat } from 'expo-image-manipulator';

export const withoutBlackBackground = (context) => ({
  context: context.extent({ backgroundColor: 'white', width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX }),
  format: SaveFormat.JPEG,
});
