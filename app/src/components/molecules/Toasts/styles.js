import { StyleSheet } from 'react-native';
import { shadow, sizes, space } from '../../../theme';

export const styles = StyleSheet.create({
  // Inset past the header's buttons, so that a toast never takes a tap meant for Back.
  frame: {
    width: '100%',
    maxWidth: sizes.formMax,
    paddingHorizontal: sizes.touch + space.lg,
    pointerEvents: 'none',
  },
  toast: shadow,
});
