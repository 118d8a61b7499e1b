import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';

const FinishedBy = ({ report: { finishedByName, staffName } }) =>
  finishedByName ? (
    <Notice
      icon="people-outline"
      title={t('Finished by {finishedByName}', { finishedByName })}
      message={t('{staffName} was no longer active, and did not submit these figures.', { staffName })}
    />
  ) : null;

export default FinishedBy;
