import Notice from '@/components/molecules/Notice/Notice';

const CustomerNote = ({ note }) =>
  note ? <Notice tone="waiting" icon="flag-outline" title="Manager’s note" message={note} /> : null;

export default CustomerNote;
