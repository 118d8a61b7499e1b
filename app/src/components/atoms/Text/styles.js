import { mapValues } from 'es-toolkit/object/mapValues';
import { Platform, StyleSheet } from 'react-native';
import { colors, fonts, tabular, type } from '@/theme';

// A phone breaks a word that is wider than its box, where a browser would let it stick out.
const WITHIN_BOX = Platform.select({ web: { minWidth: 0, maxWidth: '100%', flexShrink: 0 } });

export const variants = StyleSheet.create(mapValues(type, (look) => ({ ...look, ...WITHIN_BOX })));

export const inks = StyleSheet.create({
  text: { color: colors.text },
  muted: { color: colors.muted },
  neutral: { color: colors.muted },
  title: { color: colors.title },
  brand: { color: colors.brand },
  action: { color: colors.action },
  info: { color: colors.action },
  inverse: { color: colors.inverse },
  good: { color: colors.good },
  waiting: { color: colors.waiting },
  bad: { color: colors.bad },
});

export const weights = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
});

export const alignments = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const styles = StyleSheet.create({
  numeric: tabular,
  longDisplay: { fontSize: 28 },
});
