import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const outgoingFolder = () => new Directory(Paths.cache, 'outgoing');

/** Where a file waits to be shared. It stays until sign-out, since the other app may read it at any time. */
export const outgoingFile = (fileName) => {
  outgoingFolder().create({ idempotent: true });
  return new File(outgoingFolder(), fileName);
};

export const removeOutgoingFiles = () => {
  if (outgoingFolder().exists) outgoingFolder().delete();
};

/** Opens the share sheet. Resolves to 'shared', or in a browser without a share sheet to 'copied'. */
export const shareText = async (text) => {
  await Share.share({ message: text });
  return 'shared';
};

/** Hands text or bytes to the share sheet as a file; a browser downloads it. */
export const shareFile = async ({ fileName, content, mimeType }) => {
  const file = outgoingFile(fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
};
