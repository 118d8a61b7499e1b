import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '@/components/atoms/IconButton/IconButton';
import Text from '@/components/atoms/Text/Text';
import { clearOfTop, styles } from './styles';

const TopBar = ({ hasTorch, isTorchOn, onTorch, onType }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.top, clearOfTop(insets)]}>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label={t('Back')}
          tone="inverse"
          onPress={() => navigation.goBack()}
        />
        <Text role="heading" variant="title" tone="inverse" scaleLimit={1.2} style={styles.fill}>
          {t('Scan voucher')}
        </Text>
        {hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? t('Turn the torch off') : t('Turn the torch on')}
            tone={isTorchOn ? 'title' : 'inverse'}
            style={isTorchOn && styles.lit}
            onPress={onTorch}
          />
        )}
        <IconButton icon="keypad-outline" label={t('Enter a code by hand')} tone="inverse" onPress={onType} />
      </View>
    </View>
  );
};

export default TopBar;
