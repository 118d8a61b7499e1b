import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Gradient from '@/components/atoms/Gradient/Gradient';
import Icon from '@/components/atoms/Icon/Icon';
import IconButton from '@/components/atoms/IconButton/IconButton';
import Text, { ScaleLimit } from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { maxScale } from '@/theme';
import { clearOf, styles } from './styles';

const Header = ({ title, subtitle, onSubtitlePress, subtitleLabel, onBack, right }) => {
  const insets = useSafeAreaInsets();
  return (
    <Gradient style={clearOf(insets)}>
      <View style={styles.bar}>
        <ScaleLimit value={maxScale.bar}>
          {onBack ? (
            <IconButton icon="chevron-back" label={t('Back')} tone="inverse" onPress={onBack} />
          ) : null}
          <View style={styles.titles}>
            <Text role="heading" variant="title" tone="inverse" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <View style={styles.subtitle}>
                <Text variant="caption" tone="inverse" numberOfLines={1} style={styles.shrink}>
                  {subtitle}
                </Text>
                {onSubtitlePress ? <Icon name="caret-down" tone="inverse" size={12} /> : null}
              </View>
            ) : null}
            {/* The subtitle alone is too thin for a thumb, so both lines take the tap. */}
            {onSubtitlePress ? (
              <Touchable
                aria-label={subtitleLabel ?? subtitle}
                onPress={onSubtitlePress}
                style={styles.cover}
              />
            ) : null}
          </View>
          {right ? <View style={styles.right}>{right}</View> : null}
        </ScaleLimit>
      </View>
    </Gradient>
  );
};

export default Header;
