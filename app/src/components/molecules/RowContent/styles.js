import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  // The right-hand part drops below the words when both do not fit, so that an amount is never cut.
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minWidth: 0, gap: space.xxs },
  wholeWords: { flexBasis: 'auto' },
  right: { maxWidth: '100%', alignItems: 'flex-end', gap: space.xs },
});
