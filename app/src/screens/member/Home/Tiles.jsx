import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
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
      <Tile label={t('Customers')} icon="people-outline" screen="Customers" />
      <Tile label={t('Cashout')} icon="cash-outline" screen="Cashout" />
      <Tile label={t('Shift Report')} icon="document-text-outline" screen="ShiftReport" />
      {isManager && (
        <Tile
          label={t('Store Report')}
          icon="stats-chart-outline"
          screen="StoreReport"
          flag={isYesterdayOpen && t('Yesterday')}
        />
      )}
      {isManager && (
        <Tile
          label={t('Manage')}
          icon="settings-outline"
          screen="Manage"
          flag={home?.approvalCount > 0 && t('{count} pending', { count: home.approvalCount })}
        />
      )}
      <Tile label={t('Profile')} icon="person-outline" screen="Profile" />
    </View>
  );
};

export default Tiles;
