import Pill from '@/components/atoms/Pill/Pill';
import { lookNameOf, SYNC_LOOKS } from './syncLooks';
import { useDraftState } from './useDraft';

/** For the header: where the draft is, or that the report is submitted or locked. */
const SyncBadge = ({ draft }) => (
  <Pill testID="sync-badge" {...SYNC_LOOKS[useDraftState(draft, lookNameOf)]} />
);

export default SyncBadge;
