import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';

export const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
