import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';

export const styles = StyleSheet.create({
  tile: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.actionTint },
});
