import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import { canOpenSettings, openSettings } from '@/device/systemSettings';

const WAY_BACK = canOpenSettings
  ? 'Allow it in the phone’s settings.'
  : 'Allow it in this site’s settings, behind the icon beside the browser’s address.';

/** Says why a permission is needed. `denied` means that the system will not ask again, so settings must. */
const PermissionExplainer = ({
  icon = 'camera-outline',
  title,
  message,
  denied,
  allowLabel = 'Continue',
  onAllow,
  children,
}) => (
  <EmptyState
    icon={icon}
    tone={denied ? 'waiting' : 'info'}
    title={title}
    message={denied ? `${message} ${WAY_BACK}` : message}
    action={
      denied && canOpenSettings
        ? { label: 'Open settings', icon: 'settings-outline', onPress: () => openSettings() }
        : { label: denied ? 'Try again' : allowLabel, onPress: () => onAllow() }
    }
  >
    {children}
  </EmptyState>
);

export default PermissionExplainer;
