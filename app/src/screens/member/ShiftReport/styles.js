import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

// Links keep a full touch target while their row takes only the height of its text.
const FOOT_HEIGHT = 22;
const FOOT_OVERHANG = sizes.touch - FOOT_HEIGHT;

export const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  slimFigure: { flex: 1, minWidth: 0 },
  wideFigure: { flexGrow: 1, flexBasis: '40%', maxWidth: '50%' },

  machinesLabel: { minHeight: sizes.touch, marginVertical: -space.sm, rowGap: 0, alignContent: 'center' },
  list: { marginBottom: -space.md },
  stacked: { marginBottom: space.md },
  half: { width: '49.2%', marginBottom: space.md },
  pair: { flexDirection: 'row', justifyContent: 'space-between' },

  machine: {
    paddingTop: space.sm,
    paddingBottom: FOOT_OVERHANG - space.sm,
    gap: space.xs,
  },
  machineHead: { minHeight: 24, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  machineName: { flexGrow: 1, flexShrink: 1 },
  machineFoot: {
    minHeight: FOOT_HEIGHT,
    marginTop: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  footAction: {
    marginLeft: 'auto',
    marginRight: -space.xs,
    marginTop: -space.sm,
    marginBottom: space.sm - FOOT_OVERHANG,
  },

  cardNote: { minHeight: FOOT_HEIGHT, flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  noteAction: { maxWidth: '50%', marginRight: -space.xs, marginVertical: -FOOT_OVERHANG / 2 },
  fill: { flex: 1 },

  meterRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  meterLabel: { width: 46 },
  meterHeading: { flex: 1, paddingRight: 6 },
  wayOut: { flexGrow: 1, maxWidth: '100%' },

  counter: { alignItems: 'flex-start', gap: space.lg },
  counterColumn: { flex: 1, gap: space.xs },
  counterRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  piece: { width: 46 },

  totals: {
    marginVertical: -space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  payout: { minHeight: sizes.touch, flexGrow: 1, flexShrink: 1, flexBasis: 124, justifyContent: 'center' },
  payoutLine: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  final: { maxWidth: '100%', marginLeft: 'auto', paddingVertical: space.xs, alignItems: 'flex-end' },
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fixLink: {
    maxWidth: '100%',
    minHeight: sizes.touch,
    marginTop: 16 - sizes.touch,
    justifyContent: 'flex-end',
  },
  shrink: { flexShrink: 1 },
  slimNotice: { paddingVertical: 6 },
  review: { gap: space.sm },
  reviewPart: { marginTop: space.md },
});
