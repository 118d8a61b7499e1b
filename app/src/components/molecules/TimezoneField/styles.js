import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';

export const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  value: { flex: 1 },
  // As tall as a full list, so that the search box stays put while the matches narrow.
  results: { minHeight: 324 },
});
