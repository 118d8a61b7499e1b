import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { clearOf, styles } from './styles';

const TabBar = ({ tabs, activeName, onSelect }) => (
  <View style={[styles.bar, clearOf(useSafeAreaInsets())]}>
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ name, tab }) => {
        const isActive = name === activeName;
        const ink = isActive ? 'action' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} tone={ink} size={23} />
            <Text variant="caption" weight={isActive ? 'semibold' : 'regular'} tone={ink} scaleLimit={1.1}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </View>
);

export default TabBar;
