import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';

export const stripes = StyleSheet.create({
  info: { backgroundColor: colors.accent },
  good: { backgroundColor: colors.good },
  waiting: { backgroundColor: colors.waitingStripe },
  bad: { backgroundColor: colors.bad },
  neutral: { backgroundColor: colors.fieldLine },
});

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 60 },
  stripe: { width: 5 },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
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
  right: { maxWidth: '100%', alignItems: 'flex-end', gap: space.xs },
});
