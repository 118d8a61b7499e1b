import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '@/theme';

export const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { backgroundColor: colors.glass },
});
