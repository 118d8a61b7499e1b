import { t } from '@store-staff/core/language';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '@/components/atoms/Button/Button';
import IconButton from '@/components/atoms/IconButton/IconButton';
import { styles } from './styles';
import { useIsReadOnly } from './useDraft';

const IS_WEB = Platform.OS === 'web';
// A browser would move the focus to the button, and close its keyboard on the way.
const KEEP_FOCUS = IS_WEB && { onMouseDown: (event) => event.preventDefault() };

/**
 * The footer's keys while a figure is being typed, since iOS's decimal pad has no Next. `children` are the
 * form's actions, which give way to it on a phone. `middle` goes between the keys.
 */
const NextBar = ({ draft, chain, middle, children }) => {
  const isReadOnly = useIsReadOnly(draft);
  const isTyping = useStore(chain.store, (state) => state.isTyping) && !isReadOnly;
  return (
    <>
      {isTyping && (
        <View role="toolbar" aria-label={t('Move between fields')} style={styles.nextBar} {...KEEP_FOCUS}>
          <Button variant="link" label={t('Done')} onPress={chain.stopTyping} />
          <View style={styles.nextBarMiddle}>{middle}</View>
          <IconButton icon="chevron-back" label={t('Previous field')} onPress={chain.previous} />
          <Button
            compact
            label={t('Next')}
            aria-label={t('Next field')}
            onPress={chain.next}
            style={styles.next}
          />
        </View>
      )}
      {(IS_WEB || !isTyping) && children}
    </>
  );
};

export default NextBar;
