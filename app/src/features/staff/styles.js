import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: space.xs },
});
