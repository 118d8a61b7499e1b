import { StyleSheet } from 'react-native';
import { space } from '@/theme';

// Cells carry half of each gap, since the list has no gap of its own between rows or columns.
export const styles = StyleSheet.create({
  content: { padding: space.sm },
  cell: { padding: space.xs },
  // Cards side by side take the height of the taller.
  gridCell: { flexGrow: 1, flexDirection: 'row' },
  header: { padding: space.xs, paddingBottom: space.sm, gap: space.md },
});
