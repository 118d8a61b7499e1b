import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
