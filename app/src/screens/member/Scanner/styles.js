import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';

export const clearOfTop = (insets) => ({
  paddingTop: insets.top,
  paddingLeft: insets.left,
  paddingRight: insets.right,
});

export const clearOfBottom = (insets) => ({ paddingBottom: insets.bottom });

export const movedDown = (translateY) => ({ transform: [{ translateY }] });

export const squareOf = (side) => ({ width: side, height: side });

export const frames = StyleSheet.create({
  checking: { borderColor: colors.inverse },
  issued: { borderColor: colors.viewfinder },
  unconfirmed: { borderColor: colors.waitingStripe },
  failed: { borderColor: colors.waitingStripe },
  redeemed: { borderColor: colors.viewfinderBad },
  invalid: { borderColor: colors.viewfinderBad },
});

const column = { width: '100%', maxWidth: sizes.formMax, alignSelf: 'center' };

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  fill: { flex: 1 },
  centred: { alignSelf: 'center' },

  // The scrim keeps the title readable when the camera looks at white paper.
  top: { backgroundColor: colors.scrim },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  lit: { backgroundColor: colors.surface },

  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  viewfinder: { borderWidth: 4, borderRadius: space.xl },
  another: { position: 'absolute', bottom: space.sm, width: '92%', maxWidth: sizes.formMax },
  reasons: { flexGrow: 1, justifyContent: 'center', padding: space.md },
  reason: column,

  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  head: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  scroll: { flexGrow: 0 },
  body: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  actions: { gap: space.sm },
  sameHeight: { alignItems: 'stretch' },
  lesser: { flex: 2 },
  greater: { flex: 3 },
  words: { gap: space.xxs },
  verdict: { alignItems: 'center', gap: space.xs, padding: space.lg, borderRadius: radius.section },
});
