import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  filter: { gap: space.sm },
  chip: { minWidth: '30%', paddingHorizontal: space.xs },
  end: {
    flexGrow: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  headline: { gap: space.xxs },
});
