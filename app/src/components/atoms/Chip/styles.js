import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  label: { flexShrink: 1 },
});
