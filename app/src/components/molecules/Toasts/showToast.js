import Toast from 'react-native-toast-message';

const VISIBLE_MS = 3000;

let latest = { endsAt: 0 };

/** A toast raised inside a dialog would close with it, so the screen beneath shows it for the time it has left. */
export const handToastBack = () => {
  const { endsAt, ...toast } = latest;
  const visibilityTime = endsAt - performance.now();
  if (visibilityTime > 0) Toast.show({ ...toast, visibilityTime });
};

/** For news that may be missed. An error about money belongs in a Notice, which stays. */
export const showToast = (message, type = 'success') => {
  latest = { type, text1: message, endsAt: performance.now() + VISIBLE_MS };
  Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS });
};
