import { useRoute } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';

/** The amount and count on screen are those of the first request, whatever was typed for the second. */
const ReplayNotice = () =>
  useRoute().params.replayed ? (
    <Notice
      title={t('Your earlier attempt went through')}
      message={t('This is what it issued. Nothing more was issued, so check the amount.')}
    />
  ) : null;

export default ReplayNotice;
