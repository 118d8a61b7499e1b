import { useRoute } from '@react-navigation/native';
import Notice from '@/components/molecules/Notice/Notice';

/** The amount and count on screen are those of the first request, whatever was typed for the second. */
const ReplayNotice = () =>
  useRoute().params.replayed ? (
    <Notice
      title="Your earlier attempt went through"
      message="This is what it issued. Nothing more was issued, so check the amount."
    />
  ) : null;

export default ReplayNotice;
