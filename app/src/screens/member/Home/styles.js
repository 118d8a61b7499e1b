import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.shade,
  },
  part: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: space.md },
  action: { flexGrow: 1, flexBasis: 150 },
  compactAction: { flexGrow: 1, minHeight: sizes.control, paddingHorizontal: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', padding: space.md },
  tabletTile: { flexBasis: '30%' },
  wholeTile: { flexBasis: '100%' },
});
