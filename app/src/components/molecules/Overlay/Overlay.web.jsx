import { useEffect } from 'react';
import { Modal, View } from 'react-native';
import { handToastBack } from '@/components/molecules/Toasts/showToast';
import Toasts from '@/components/molecules/Toasts/Toasts';
import { styles } from './styles';

/** In a browser, Modal traps the focus and takes Escape. It covers the app's toasts, so it draws its own. */
const Overlay = ({ label, onRequestClose, children }) => {
  useEffect(() => handToastBack, []);
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <View style={styles.scrim}>{children}</View>
      <Toasts />
    </Modal>
  );
};

export default Overlay;
