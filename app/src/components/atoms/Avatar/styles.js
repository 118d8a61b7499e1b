import { StyleSheet } from 'react-native';
import { radius, sizes } from '@/theme';

export const styles = StyleSheet.create({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  large: { width: 76, height: 76 },
  photo: { width: '100%', height: '100%' },
});
