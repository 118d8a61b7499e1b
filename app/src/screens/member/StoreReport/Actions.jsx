import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';

const Actions = ({ date, status, submission, onReopen, onPrint }) => {
  const navigation = useNavigation();
  const lock = {
    icon: 'lock-closed-outline',
    label: t('Lock day'),
    onPress: () => navigation.navigate('LockDay', { date }),
  };

  if (status === 'locked')
    return <Button icon="print-outline" label={t('Print or share')} onPress={onPrint} />;
  return status === 'submitted' ? (
    <Row equal>
      <Button variant="outline" label={t('Reopen')} onPress={onReopen} />
      <Button {...lock} />
    </Row>
  ) : (
    <Row equal>
      <Button variant="outline" disabled={submission.isBusy} {...lock} />
      <Button
        label={t('Submit')}
        busy={submission.isBusy}
        busyLabel={t('Submitting…')}
        onPress={submission.submit}
      />
    </Row>
  );
};

export default Actions;
