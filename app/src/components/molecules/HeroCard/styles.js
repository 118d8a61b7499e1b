import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';

export const styles = StyleSheet.create({
  hero: { borderRadius: radius.dialog, padding: space.lg, gap: space.md, overflow: 'hidden' },
});
