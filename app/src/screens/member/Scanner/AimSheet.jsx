import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import LockedNotice from '@/features/payout/LockedNotice';
import PayNotice from '@/features/payout/PayNotice';
import Sheet from './Sheet';
import { styles } from './styles';

const AimSheet = ({ customer, onType }) => (
  <Sheet
    footer={<Button variant="outline" icon="keypad-outline" label={t('Type the code')} onPress={onType} />}
  >
    <View style={styles.words}>
      <Text variant="heading" tone="title" align="center">
        {t('Point at the voucher’s QR code')}
      </Text>
      <Text tone="muted" align="center">
        {customer ? t('For {name}', { name: customer.name }) : t('You choose the customer next.')}
      </Text>
    </View>
    <LockedNotice />
    <PayNotice place="scanner" to={1} />
  </Sheet>
);

export default AimSheet;
