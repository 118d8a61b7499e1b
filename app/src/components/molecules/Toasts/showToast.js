import Toast from 'react-native-toast-message';

let showing = null;

/** For news that may be missed. An error about money belongs in a Notice, which stays. */
export const showToast = (message, type = 'success') => {
  showing = { type, text1: message, onHide: () => (showing = null) };
  Toast.show(showing);
};

/** A toast raised inside a dialog would close with it, so the screen beneath takes it over. */
export const handToastBack = () => {
  if (showing) Toast.show(showing);
};
