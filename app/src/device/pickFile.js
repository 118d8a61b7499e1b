import { getDocumentAsync } from 'expo-document-picker';
import { openPicked } from './pickedFile';

/**
 * The chosen file as `{ name, bytes }`, or null. One above `maxBytes` is not read, and has no bytes. Any type may be
 * chosen, since phones and their cloud drives disagree about what a CSV's is.
 */
export const pickFile = async (maxBytes) => {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const file = openPicked(assets[0]);
  try {
    return { name: assets[0].name, bytes: file.size > maxBytes ? null : await file.read() };
  } finally {
    file.discard();
  }
};
