import { useId } from 'react';
import { View } from 'react-native';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import Input from '@/components/atoms/Input/Input';
import Text from '@/components/atoms/Text/Text';
import { maxScale } from '@/theme';
import { inputs, shrunkInputs, styles } from './styles';

// Longer text takes a smaller size, so that no digit ever scrolls out of sight.
const FULL_SIZE_CHARS = { large: 9, regular: 20, inline: 12, compact: 6 };
const MAX_FONT_SCALE = { large: 1.1, regular: maxScale.control, inline: 1.2, compact: 1.2 };
const ENDS_IN_CENTS = /[.,]\d\d$/;

/**
 * Holds the text as typed. The core's parser turns it into cents, so nothing is filtered or rewritten here.
 * A `quiet` one seldom needs typing, and stands back while it is empty.
 */
const MoneyField = ({
  label,
  accessibleLabel = label,
  variant = 'regular',
  value,
  error,
  hint,
  quiet,
  style,
  ...props
}) => {
  const messageId = useId();
  const isInline = variant === 'inline';
  const hasMessage = typeof error === 'string' || Boolean(hint);

  const caption = variant !== 'large' && label && (
    <Text
      aria-hidden
      variant={{ compact: 'caption', inline: 'body', regular: 'strong' }[variant]}
      tone={isInline ? 'text' : 'muted'}
      scaleLimit={isInline ? maxScale.control : undefined}
      style={isInline && styles.inlineLabel}
    >
      {label}
    </Text>
  );
  const input = (
    <Input
      aria-label={accessibleLabel}
      aria-describedby={hasMessage ? messageId : undefined}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      isComplete={ENDS_IN_CENTS.test(value)}
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      value={value}
      invalid={Boolean(error)}
      style={[
        styles.money,
        inputs[variant],
        quiet && !value && styles.quiet,
        (value || props.placeholder)?.length > FULL_SIZE_CHARS[variant] && shrunkInputs[variant],
      ]}
      {...props}
    />
  );

  return (
    <View style={[variant === 'compact' ? styles.tight : styles.field, style]}>
      {!isInline && caption}
      {variant === 'compact' && input}
      {isInline && (
        <View style={styles.inline}>
          {caption}
          {input}
        </View>
      )}
      {(variant === 'large' || variant === 'regular') && (
        <View style={styles.box}>
          {input}
          <Text
            aria-hidden
            variant={variant === 'large' ? 'total' : 'heading'}
            tone="muted"
            style={styles.currency}
          >
            $
          </Text>
        </View>
      )}
      {hasMessage && <FieldMessage id={messageId} error={error} hint={hint} />}
    </View>
  );
};

export default MoneyField;
