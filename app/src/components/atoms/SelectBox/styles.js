import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';

export const styles = StyleSheet.create({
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
});
