import { t } from '@store-staff/core/language';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Card from '@/components/atoms/Card/Card';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import PermissionExplainer from '@/components/molecules/PermissionExplainer/PermissionExplainer';
import { canOpenSettings } from '@/device/systemSettings';
import { colors } from '@/theme';
import { styles } from './styles';

const Reason = ({ camera }) => {
  switch (camera.status) {
    case 'unasked':
      return (
        <PermissionExplainer
          title={t('Scan with the camera')}
          message={t('It reads the voucher’s QR code. No picture is kept or sent.')}
          onAllow={camera.ask}
        />
      );
    case 'denied':
      return (
        <PermissionExplainer
          denied
          title={t('The camera is not allowed')}
          message={t('It is needed to read a voucher’s QR code.')}
          onAllow={camera.ask}
        >
          {canOpenSettings && camera.canAskAgain && (
            <Button variant="link" label={t('Ask again')} onPress={camera.ask} />
          )}
        </PermissionExplainer>
      );
    case 'missing':
      return (
        <EmptyState
          icon="videocam-off-outline"
          tone="neutral"
          title={t('No camera found')}
          message={t('Type the code that is printed under the QR.')}
        />
      );
    default:
      return (
        <EmptyState
          icon="videocam-off-outline"
          tone="waiting"
          title={t('The camera did not start')}
          message={t('Close other apps that use it, or type the code.')}
          action={{ label: t('Try again'), variant: 'outline', icon: 'refresh', onPress: camera.ask }}
        />
      );
  }
};

/** Stands where the viewfinder would, and says why it is not there. */
const NoCamera = ({ camera }) =>
  camera.status === 'checking' ? (
    <View style={styles.stage}>
      <ActivityIndicator size="large" color={colors.inverse} aria-label={t('Starting the camera')} />
    </View>
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.reasons}
    >
      <Card flush style={styles.reason}>
        <Reason camera={camera} />
      </Card>
    </ScrollView>
  );

export default NoCamera;
