import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, flexBasis: 0 },
  third: { flexGrow: 1, flexBasis: '30%' },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { flexBasis: '100%' },
});
