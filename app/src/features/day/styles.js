import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    marginTop: -1,
  },
  totalRow: { backgroundColor: colors.brandTint, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
  tight: { rowGap: space.xxs, columnGap: space.md },
  shrink: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  amount: { marginLeft: 'auto' },
  half: { flexGrow: 1, minWidth: '45%' },
});
