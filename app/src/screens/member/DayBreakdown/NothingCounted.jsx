import EmptyState from '@/components/molecules/EmptyState/EmptyState';

const NothingCounted = () => (
  <EmptyState
    icon="hardware-chip-outline"
    title="No machine figures yet"
    message="They come from shift reports, as each one is submitted. A draft never counts."
  />
);

export default NothingCounted;
