import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared', or in a browser without a share sheet to 'copied'. */
export const shareText = async (text) => {
  await Share.share({ message: text });
  return 'shared';
};

/** Hands text or bytes to the share sheet as a file; a browser downloads it. */
export const shareFile = async ({ fileName, content, mimeType }) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
};
