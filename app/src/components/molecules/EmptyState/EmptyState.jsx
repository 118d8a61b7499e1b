import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import IconBadge from '@/components/atoms/IconBadge/IconBadge';
import Text from '@/components/atoms/Text/Text';
import { styles } from './styles';

const EmptyState = ({ icon, tone = 'info', title, message, action, children, ...props }) => (
  <View style={styles.state} {...props}>
    {icon ? <IconBadge name={icon} tone={tone} large /> : null}
    <View style={styles.words}>
      <Text variant="title" tone="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
    {action || children ? (
      <View style={styles.actions}>
        {action ? <Button {...action} /> : null}
        {children}
      </View>
    ) : null}
  </View>
);

export default EmptyState;
