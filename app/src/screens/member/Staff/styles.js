import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '100%', flexDirection: 'row', padding: space.xs },
  half: { width: '50%' },
});
