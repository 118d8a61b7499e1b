import { t } from '@store-staff/core/language';
import ProgressBar from '@/components/atoms/ProgressBar/ProgressBar';
import { formatCount } from './wording';

// How much of the bar sending the file fills, before it is read or its customers are added.
const SENDING = { preview: 0.8, import: 0.2 };

export const PreviewProgress = ({ sending: { sentShare } }) => (
  <ProgressBar label={t('Reading the file…')} share={sentShare * SENDING.preview} />
);

export const ImportProgress = ({ sending: { sentShare, addedCount }, total }) => {
  // Staff may add and delete customers meanwhile.
  const done = Math.min(Math.max(addedCount, 0), total);
  return (
    <ProgressBar
      label={t('Added {done} of {total}…', { done: formatCount(done), total: formatCount(total) })}
      share={(done > 0 ? 1 : sentShare) * SENDING.import + (done / total) * (1 - SENDING.import)}
    />
  );
};
