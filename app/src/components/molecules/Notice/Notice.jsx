import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import { tints, tones } from '@/theme';
import { styles } from './styles';

const Notice = ({
  tone = 'info',
  icon = tones[tone].icon,
  title,
  message,
  action,
  style,
  children,
  ...props
}) => {
  const spoken = [title, message].filter(Boolean).join('. ');

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && tone === 'bad') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, tone]);

  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live={tone === 'bad' ? 'assertive' : 'polite'}
      style={[styles.notice, tints[tone], style]}
      {...props}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.content}>
        <View style={[styles.words, (message || children) && styles.longWords]}>
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text tone={tone}>{message}</Text> : null}
          {children}
        </View>
        {action ? <Button variant="link" style={styles.action} {...action} /> : null}
      </View>
    </View>
  );
};

export default Notice;
