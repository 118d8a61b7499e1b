import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  equal: { alignItems: 'stretch' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  cell: { flex: 1 },
});
