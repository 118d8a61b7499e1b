// In a browser, photos are only ever in memory.
export const removePhotoFiles = async () => {};
