import { t } from '@store-staff/core/language';
import { useId, useState } from 'react';
import { View } from 'react-native';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import IconButton from '@/components/atoms/IconButton/IconButton';
import Input from '@/components/atoms/Input/Input';
import Text from '@/components/atoms/Text/Text';
import { styles } from './styles';

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false };

const TextField = ({ label, hideLabel, error, hint, password, multiline, style, ...props }) => {
  const messageId = useId();
  const [isRevealed, setRevealed] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="strong" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={styles.box}>
        <Input
          aria-label={label}
          aria-describedby={error || hint ? messageId : undefined}
          placeholder={hideLabel ? label : undefined}
          invalid={Boolean(error)}
          multiline={multiline}
          secureTextEntry={password && !isRevealed}
          style={[password && styles.password, multiline && styles.multiline]}
          {...(password && PASSWORD_PROPS)}
          {...props}
        />
        {password && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('Hide what is typed') : t('Show what is typed')}
            tone="muted"
            onPress={() => setRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </View>
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
};

export default TextField;
