import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';

export const styles = StyleSheet.create({
  nextBar: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  nextBarMiddle: { flex: 1, alignItems: 'center' },
  next: { minWidth: 88 },
  refused: {
    marginTop: space.xs,
    padding: space.sm,
    gap: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
});
