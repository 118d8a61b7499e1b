import { t } from '@store-staff/core/language';
import { StyleSheet } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import ListCard from '@/components/molecules/ListCard/ListCard';
import Notice from '@/components/molecules/Notice/Notice';

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });

const OfferCard = ({ error, accept, onDecline, ...words }) => (
  <ListCard {...words}>
    {error ? <Notice tone="waiting" message={error.message} /> : null}
    <Row wrap>
      {onDecline ? (
        <Button compact variant="outline" label={t('No thanks')} onPress={onDecline} style={styles.button} />
      ) : null}
      <Button compact style={styles.button} {...accept} />
    </Row>
  </ListCard>
);

export default OfferCard;
