/** A phone without a usable camera says so only when the view mounts, through `onMountError`. */
export const isCameraPresent = async () => true;

/** Phones decode with the system's own scanner. */
export const prepareDecoder = async () => {};

/** A phone's camera view releases the camera itself. */
export const claimNextStream = () => undefined;
