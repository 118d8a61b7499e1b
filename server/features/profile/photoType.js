const hasInOrder = (bytes, first, second) => {
  const start = bytes.indexOf(first, 0, 'latin1');
  return start >= 0 && bytes.includes(second, start, 'latin1');
};

// A file's first bytes name its type even where no picture follows. These look for the pixels and their end.
const IS_WHOLE = {
  'image/jpeg': (bytes) => hasInOrder(bytes, '\xff\xda', '\xff\xd9'),
  'image/png': (bytes) => hasInOrder(bytes, 'IDAT', 'IEND'),
  'image/webp': (bytes) => bytes.includes('VP8', 12) && bytes.length >= bytes.readUInt32LE(4) + 8,
};

/** The media type of a whole JPEG, PNG or WebP image, or null. */
export const photoTypeOf = async (bytes) => {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = (await fileTypeFromBuffer(bytes))?.mime;
  return IS_WHOLE[type]?.(bytes) ? type : null;
};
