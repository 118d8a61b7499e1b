import { StyleSheet } from 'react-native';
import { radius } from '@/theme';

export const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 72, height: 72, borderRadius: radius.round },
});
