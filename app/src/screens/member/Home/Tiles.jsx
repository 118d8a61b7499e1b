import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Card from '@/components/atoms/Card/Card';
import IconBadge from '@/components/atoms/IconBadge/IconBadge';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import { useIsCrowded, useLayout } from '@/hooks/scaling';
import { useIsManager } from '@/session/store';
import { returningTo } from '../routes';
import { styles } from './styles';

const Tile = ({ label, icon, screen, flag }) => {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const isCrowded = useIsCrowded();
  return (
    <Card
      aria-label={flag ? `${label}, ${flag}` : label}
      onPress={() => navigation.navigate(screen, undefined, returningTo(screen))}
      style={[styles.tile, isTablet && styles.tabletTile, isCrowded && styles.wholeTile]}
    >
      <Row between wrap>
        <IconBadge name={icon} />
        {flag ? <Pill tone="waiting" label={flag} /> : null}
      </Row>
      <Text weight="bold" tone="title">
        {label}
      </Text>
    </Card>
  );
};

const Tiles = ({ home }) => {
  const isManager = useIsManager();
  const isYesterdayOpen = home?.storeReportDate < home?.businessDate;
  return (
    <View style={styles.tiles}>
      <Tile label="Customers" icon="people-outline" screen="Customers" />
      <Tile label="Cashout" icon="cash-outline" screen="Cashout" />
      <Tile label="Shift Report" icon="document-text-outline" screen="ShiftReport" />
      {isManager && (
        <Tile
          label="Store Report"
          icon="stats-chart-outline"
          screen="StoreReport"
          flag={isYesterdayOpen && 'Yesterday'}
        />
      )}
      {isManager && (
        <Tile
          label="Manage"
          icon="settings-outline"
          screen="Manage"
          flag={home?.approvalCount > 0 && `${home.approvalCount} pending`}
        />
      )}
      <Tile label="Profile" icon="person-outline" screen="Profile" />
    </View>
  );
};

export default Tiles;
