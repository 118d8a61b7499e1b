// A download is the user's own file, and the app keeps no copy.
export const removeOutgoingFiles = () => {};

export const shareText = async (text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error) => {
    // Closing the share sheet is a choice, not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};

export const shareFile = async ({ fileName, content, mimeType }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};
