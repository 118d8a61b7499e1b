import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  field: { gap: space.xs },
  // As tall as a full list, so that the search box stays put while the matches narrow.
  results: { minHeight: 324 },
});
