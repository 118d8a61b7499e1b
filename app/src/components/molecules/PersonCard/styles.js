import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  words: { flexShrink: 1 },
  pills: { minHeight: 36, rowGap: 0, columnGap: space.sm },
});
