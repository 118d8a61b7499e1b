import { createContext, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScaleLimit } from '@/components/atoms/Text/Text';
import { maxScale } from '@/theme';
import { clearOfBottom, styles } from './styles';

/** True while the keyboard leaves a small phone too little room to pin anything. */
export const CrampedContext = createContext(false);

/** The white panel under the camera. `head` and `footer` stay in place, and what is between them scrolls. */
const Sheet = ({ head, footer, children }) => {
  const insets = useSafeAreaInsets();
  const isCramped = useContext(CrampedContext);
  const actions = (
    <View style={styles.actions}>
      <ScaleLimit value={maxScale.bar}>{footer}</ScaleLimit>
    </View>
  );
  return (
    <View style={[styles.sheet, clearOfBottom(insets)]}>
      {head ? (
        <View style={styles.head}>
          <ScaleLimit value={maxScale.bar}>{head}</ScaleLimit>
        </View>
      ) : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.body}
      >
        {children}
        {isCramped && actions}
      </ScrollView>
      {!isCramped && <View style={styles.footer}>{actions}</View>}
    </View>
  );
};

export default Sheet;
