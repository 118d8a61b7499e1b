import { StyleSheet } from 'react-native';
import { shadow, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  // Taps go through a toast, so it never holds up the next customer.
  frame: {
    width: '100%',
    maxWidth: sizes.formMax,
    paddingHorizontal: space.md,
    pointerEvents: 'none',
  },
  toast: shadow,
});
