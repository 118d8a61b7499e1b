import { StyleSheet } from 'react-native';
import { colors, fonts, tabular, type } from '../../../theme';

export const variants = StyleSheet.create(type);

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
