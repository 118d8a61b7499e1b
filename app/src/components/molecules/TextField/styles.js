import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { justifyContent: 'center' },
  password: { paddingRight: sizes.touch + space.xs },
  multiline: { minHeight: 76, paddingTop: space.md, textAlignVertical: 'top' },
  reveal: { position: 'absolute', right: space.xxs },
});
