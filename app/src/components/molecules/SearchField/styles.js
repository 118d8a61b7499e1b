import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: 40 },
  clearable: { paddingRight: sizes.touch },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xxs },
});
