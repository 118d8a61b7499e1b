import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  worth: { alignItems: 'flex-end', gap: space.xs },
});
