import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';

export const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.control },
  // The action stands beside the words where it fits, and under them where it does not.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
  longWords: { flexBasis: '70%' },
  action: { flexShrink: 1, marginHorizontal: -space.xs, marginVertical: -space.md },
});
