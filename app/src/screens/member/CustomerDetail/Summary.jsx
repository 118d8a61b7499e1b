import { t } from '@store-staff/core/language';
import { formatPhone } from '@store-staff/core/text';
import { View } from 'react-native';
import Avatar from '@/components/atoms/Avatar/Avatar';
import Card from '@/components/atoms/Card/Card';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { TypeLines, UnpaidLines } from '@/features/cashouts/CashoutRow/TotalLines';
import CustomerNote from '@/features/customers/CustomerNote';
import { memoPerLanguage } from '@/hooks/language';
import { useIsCrowded } from '@/hooks/scaling';
import { styles } from './styles';

const Summary = ({ customer: { name, phone, note, sharesPhoneWith, totals } }) => (
  <>
    <Card>
      <Row style={styles.person}>
        {!useIsCrowded() && <Avatar name={name} />}
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="title" tone="title">
            {name}
          </Text>
          <Text selectable tone="muted">
            {formatPhone(phone)}
          </Text>
          {sharesPhoneWith.length > 0 && (
            <Text variant="caption" tone="waiting">
              {t('Same number as {names}', { names: sharesPhoneWith.map((other) => other.name).join(', ') })}
            </Text>
          )}
        </View>
      </Row>
    </Card>
    <CustomerNote note={note} />
    {totals.count > 0 && (
      <SectionCard title={t('Cashouts so far')} testID="customer-totals">
        <TypeLines totals={totals} />
        <Line total label={t('Paid')} cents={totals.completedCents} />
        <UnpaidLines totals={totals} />
      </SectionCard>
    )}
  </>
);

export default memoPerLanguage(Summary);
