import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  actions: { rowGap: 0, marginLeft: -space.xs, marginTop: -space.xs, marginBottom: -space.md },
});
