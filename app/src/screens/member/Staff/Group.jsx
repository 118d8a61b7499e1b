import { Children } from 'react';
import { View } from 'react-native';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import { useLayout } from '@/hooks/scaling';
import { styles } from './styles';

/** Cards under a heading and their count, in two columns on a tablet. Without cards it draws nothing. */
const Group = ({ title, children }) => {
  const { columns } = useLayout();
  const count = Children.count(children);
  return count === 0 ? null : (
    <>
      <SectionLabel title={title} right={String(count)} />
      <View style={styles.cards}>
        {Children.map(children, (card) => (
          <View style={[styles.cell, columns > 1 && styles.half]}>{card}</View>
        ))}
      </View>
    </>
  );
};

export default Group;
