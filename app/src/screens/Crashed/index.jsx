import { t } from '@store-staff/core/language';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Screen from '@/components/molecules/Screen/Screen';

const Crashed = ({ onRestart }) => (
  <Screen title="Store Staff" narrow>
    <EmptyState
      role="alert"
      tone="bad"
      icon="warning-outline"
      title={t('This screen stopped working')}
      message={t(
        "Your report drafts are kept. If you were saving a cashout, check the customer's history before you pay or save it again.",
      )}
      action={{ label: t('Back to Home'), icon: 'home-outline', onPress: onRestart }}
    />
  </Screen>
);

export default Crashed;
