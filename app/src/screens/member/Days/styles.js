import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';

export const styles = StyleSheet.create({
  chart: { gap: space.xs },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1 },
  listLabel: { marginVertical: -space.sm },
  overdue: { boxShadow: `0 0 0 1.5px ${colors.waitingStripe}` },
  figures: { marginTop: -space.xs, rowGap: 0, columnGap: space.lg },
});
