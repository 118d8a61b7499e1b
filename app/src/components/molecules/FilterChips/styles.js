import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm },
});
