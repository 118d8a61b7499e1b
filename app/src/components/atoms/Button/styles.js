import { StyleSheet } from 'react-native';
import { colors, disabledLook, radius, sizes, space } from '@/theme';

export const surfaces = StyleSheet.create({
  primary: { backgroundColor: colors.brand },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.brand },
  soft: { backgroundColor: colors.brandTint, borderWidth: 1, borderColor: colors.brand },
  light: { backgroundColor: colors.surface },
  danger: { backgroundColor: colors.bad },
  dangerOutline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.bad },
});

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touch,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md, gap: 6 },
  link: { paddingHorizontal: space.xs },
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  label: { flexShrink: 1 },
  disabled: disabledLook,
});
