import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  question: { gap: space.sm, paddingVertical: space.xs },
  third: { flexBasis: '30%', paddingHorizontal: space.xs },
  half: { flexBasis: '45%', paddingHorizontal: space.xs },
});
