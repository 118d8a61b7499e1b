import { t } from '@store-staff/core/language';
import { useState } from 'react';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useInvitation } from '@/data/account';
import CodeForm from './CodeForm';
import JoinForm from './JoinForm';

const AcceptInvite = ({ route }) => {
  const title = t('Accept invitation');
  const linkCode = route.params?.code;
  const linked = useInvitation(linkCode);
  const [typed, setTyped] = useState(null);
  const invitation = typed ?? linked.data;

  if (invitation) return <JoinForm title={title} invitation={invitation} />;
  if (!linkCode || linked.error?.code === 'invalid')
    return <CodeForm title={title} linkProblem={linked.error?.message} onFound={setTyped} />;
  return (
    <Screen title={title} narrow>
      <QueryState query={linked} />
    </Screen>
  );
};

export default AcceptInvite;
