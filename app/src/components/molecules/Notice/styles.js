import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';

export const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: space.xxs },
  action: { alignSelf: 'flex-start', marginLeft: -space.xs, marginTop: -space.xs, marginBottom: -space.md },
});
