import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Where expo-camera, expo-image-picker and expo-image-manipulator leave their pictures.
// eslint-disable-next-line lingui/no-unlocalized-strings -- Folder names.
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const removePhotoFiles = async () => {
  for (const folder of FOLDERS.map((name) => new Directory(Paths.cache, name)))
    if (folder.exists) folder.delete();
  await Image.clearDiskCache();
};
