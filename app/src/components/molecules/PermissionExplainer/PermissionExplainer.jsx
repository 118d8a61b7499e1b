import { t } from '@store-staff/core/language';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import { canOpenSettings, openSettings } from '@/device/systemSettings';

const wayBack = () =>
  canOpenSettings
    ? t('Allow it in the phone’s settings.')
    : t('Allow it in this site’s settings, behind the icon beside the browser’s address.');

/** Says why the camera's permission is needed. `denied` means that the system will not ask again, so settings must. */
const PermissionExplainer = ({ title, message, denied, onAllow, children }) => (
  <EmptyState
    icon="camera-outline"
    tone={denied ? 'waiting' : 'info'}
    title={title}
    message={denied ? `${message} ${wayBack()}` : message}
    action={
      denied && canOpenSettings
        ? { label: t('Open settings'), icon: 'settings-outline', onPress: () => openSettings() }
        : { label: denied ? t('Try again') : t('Continue'), onPress: () => onAllow() }
    }
  >
    {children}
  </EmptyState>
);

export default PermissionExplainer;
