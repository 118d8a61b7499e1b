import ProgressBar from '@/components/atoms/ProgressBar/ProgressBar';
import { formatCount } from './wording';

// How much of the bar sending the file fills, before it is read or its customers are added.
const SENDING = { preview: 0.8, import: 0.2 };

export const PreviewProgress = ({ sending: { sentShare } }) => (
  <ProgressBar label="Reading the file…" share={sentShare * SENDING.preview} />
);

export const ImportProgress = ({ sending: { sentShare, addedCount }, total }) => {
  // Staff may add and delete customers meanwhile.
  const done = Math.min(Math.max(addedCount, 0), total);
  return (
    <ProgressBar
      label={`Added ${formatCount(done)} of ${formatCount(total)}…`}
      share={(done > 0 ? 1 : sentShare) * SENDING.import + (done / total) * (1 - SENDING.import)}
    />
  );
};
