import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Notice from '@/components/molecules/Notice/Notice';
import { sizes, space } from '@/theme';
import { styles } from './styles';

const toastOf = (tone) =>
  function ToastNotice({ text1, text2, isVisible }) {
    // The library only slides a hidden toast off the screen, where a screen reader would still find it.
    return isVisible ? (
      <View style={styles.frame}>
        <Notice tone={tone} title={text1} message={text2} style={styles.toast} />
      </View>
    ) : null;
  };

const config = { success: toastOf('good'), error: toastOf('bad'), info: toastOf('info') };

/** Where toasts are drawn: once at the root, and in a browser once in each open dialog. */
const Toasts = () => {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + sizes.header + space.sm} />;
};

export default Toasts;
