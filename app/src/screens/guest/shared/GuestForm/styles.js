import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  fields: { gap: space.md },
  link: { alignSelf: 'center', marginVertical: -space.xs },
});
