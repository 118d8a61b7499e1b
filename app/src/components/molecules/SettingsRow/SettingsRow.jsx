import { View } from 'react-native';
import Touchable from '@/components/atoms/Touchable/Touchable';
import RowContent from '@/components/molecules/RowContent/RowContent';
import { styles } from './styles';

/** A row of a `flush` card. Each draws the line above itself, and the card clips the first one. */
const SettingsRow = ({ icon, iconTone = 'info', title, subtitle, right, danger, onPress, ...props }) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row} {...props}>
      <RowContent
        title={title}
        titleTone={danger ? 'bad' : 'text'}
        subtitle={subtitle}
        icon={icon}
        iconTone={danger ? 'bad' : iconTone}
        right={right}
        chevron={Boolean(onPress)}
      />
    </Frame>
  );
};

export default SettingsRow;
