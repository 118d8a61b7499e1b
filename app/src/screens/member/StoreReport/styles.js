import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

export const BARS_HEIGHT = 36;

export const styles = StyleSheet.create({
  hero: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  figures: { alignItems: 'flex-end' },
  final: { marginLeft: 'auto', alignItems: 'flex-end', paddingBottom: space.xs },
  recent: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  bars: { flex: 1, height: BARS_HEIGHT },
  recentLink: { gap: space.xxs },
  shrink: { flexShrink: 1 },
  stack: { gap: space.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
