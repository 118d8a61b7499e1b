import Toast from 'react-native-toast-message';

/** For news that may be missed. An error about money belongs in a Notice, which stays. */
export const showToast = (message, type = 'success') => Toast.show({ type, text1: message });
