import { NavigationContext } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '@/components/atoms/Button/Button';
import Gradient from '@/components/atoms/Gradient/Gradient';
import Text, { ScaleLimit } from '@/components/atoms/Text/Text';
import Notice from '@/components/molecules/Notice/Notice';
import Overlay from '@/components/molecules/Overlay/Overlay';
import { useLayout } from '@/hooks/scaling';
import { maxScale } from '@/theme';
import { clearOf, styles } from './styles';

/** Like `useIsFocused`, but also usable outside any screen. */
const useIsOnTop = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, notify));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

const OpenDialog = ({
  title,
  message,
  error,
  confirm,
  onClose,
  closeLabel = confirm ? t('Cancel') : t('Close'),
  closesWhileBusy = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isBusy = Boolean(confirm?.busy) && !closesWhileBusy;
  const button = useLayout().isNarrow ? styles.wholeButton : styles.button;

  return (
    <Overlay label={title} onRequestClose={() => !isBusy && onClose?.()}>
      <ScaleLimit value={maxScale.text}>
        <View style={[styles.frame, clearOf(insets)]}>
          <View style={styles.dialog}>
            {confirm?.variant === 'danger' ? (
              <View style={[styles.strip, styles.dangerStrip]} />
            ) : (
              <Gradient variant="decor" style={styles.strip} />
            )}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.body}
            >
              <Text role="heading" aria-level={2} variant="heading" tone="title" align="center">
                {title}
              </Text>
              {message ? <Text align="center">{message}</Text> : null}
              {children}
            </ScrollView>
            <ScaleLimit value={maxScale.bar}>
              {error ? <Notice tone="bad" title={error} style={styles.error} /> : null}
              <View style={styles.buttons}>
                {onClose ? (
                  <Button
                    variant="outline"
                    label={closeLabel}
                    disabled={isBusy}
                    onPress={() => onClose()}
                    style={button}
                  />
                ) : null}
                {confirm ? <Button style={button} {...confirm} /> : null}
              </View>
            </ScaleLimit>
          </View>
        </View>
      </ScaleLimit>
    </Overlay>
  );
};

// An overlay floats above every screen, so it steps aside while its own screen is covered.
const Dialog = ({ visible = true, ...props }) => (useIsOnTop() && visible ? <OpenDialog {...props} /> : null);

export default Dialog;
