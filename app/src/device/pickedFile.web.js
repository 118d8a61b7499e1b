export const openPicked = ({ file, uri }) => ({
  size: file.size,
  read: () => file.arrayBuffer(),
  discard: () => URL.revokeObjectURL(uri),
});
