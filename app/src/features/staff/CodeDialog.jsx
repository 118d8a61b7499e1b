import { linkTo } from '@store-staff/core/codeLinks';
import { formatCode } from '@store-staff/core/codes';
import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Text from '@/components/atoms/Text/Text';
import Dialog from '@/components/molecules/Dialog/Dialog';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { shareText } from '@/device/sharing';
import { useScope } from '@/session/store';
import { styles } from './styles';

const QR_SIZE_DP = 232;
const QR_QUIET_ZONE_DP = 24;

const share = (text) =>
  shareText(text).then(
    (outcome) => outcome === 'copied' && showToast(t('Code and link copied')),
    () => showToast(t('Sharing is not available here. Read the code out instead'), 'error'),
  );

/**
 * Hands over the one-time code in `issued`: as a QR of its link to `screen`, to read out, or through the share sheet
 * with the words of `introduce(code)`.
 */
const CodeDialog = ({ title, message, issued, screen, introduce, testID, onClose, children }) => {
  const { serverUrl } = useScope();
  const link = issued.link ?? linkTo(serverUrl, screen, issued.code);
  const code = formatCode(issued.code);
  return (
    <Dialog
      title={title}
      message={message}
      closeLabel={t('Done')}
      onClose={onClose}
      confirm={{
        label: t('Share'),
        icon: 'share-outline',
        onPress: () => share(`${introduce(code)}\n${link}`),
      }}
    >
      <View style={styles.code}>
        <View accessible role="img" aria-label={t('QR code of the link')}>
          <QRCode value={link} size={QR_SIZE_DP} quietZone={QR_QUIET_ZONE_DP} />
        </View>
        <Text selectable numeric variant="title" align="center" testID={testID}>
          {code}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {t('It works once, until {time}.\nIt is not shown again.', { time: issued.expiresAtLabel })}
        </Text>
      </View>
      {children}
    </Dialog>
  );
};

export default CodeDialog;
