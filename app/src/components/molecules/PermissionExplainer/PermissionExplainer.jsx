import { openSettings, settingsHint } from '../../../utils/settings';
import EmptyState from '../EmptyState/EmptyState';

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
    message={denied ? `${message} ${settingsHint}` : message}
    action={
      denied
        ? { label: 'Open settings', icon: 'settings-outline', onPress: () => openSettings() }
        : { label: allowLabel, onPress: () => onAllow() }
    }
  >
    {children}
  </EmptyState>
);

export default PermissionExplainer;
