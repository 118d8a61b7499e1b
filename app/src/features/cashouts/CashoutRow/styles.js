import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  words: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
