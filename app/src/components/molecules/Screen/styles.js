import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/theme';

export const clearOfSides = (insets) => ({ paddingLeft: insets.left, paddingRight: insets.right });

export const clearOfBottom = (inset) => ({ paddingBottom: inset });

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentMax, alignSelf: 'center' },
  narrow: { maxWidth: sizes.formMax },
  top: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
  content: { flexGrow: 1, padding: space.md, gap: space.md },
  footerBar: { backgroundColor: colors.field, borderTopWidth: 1, borderTopColor: colors.line },
  footer: { paddingHorizontal: space.md, paddingVertical: 10, gap: space.sm },
});
