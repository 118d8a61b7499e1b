import { StyleSheet } from 'react-native';
import { fieldFrame, space } from '@/theme';

export const styles = StyleSheet.create({
  box: {
    ...fieldFrame,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  value: { flex: 1 },
});
