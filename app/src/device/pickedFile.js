import { File } from 'expo-file-system';

/** The document picker leaves a copy in the app's cache. */
export const openPicked = ({ uri }) => {
  const copy = new File(uri);
  return { size: copy.size, read: () => copy.arrayBuffer(), discard: () => copy.delete() };
};
