import { useState } from 'react';
import { TextInput } from 'react-native';
import { colors } from '../../../theme';
import { styles } from './styles';

/** The bare box that every field is built on. Focus is its own state, so focusing redraws nothing else. */
const Input = ({ invalid, readOnly, onFocus, onBlur, style, ...props }) => {
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={Boolean(invalid)}
      readOnly={readOnly}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.placeholder}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        style,
        readOnly && styles.readOnly,
        isFocused && styles.focused,
        invalid && styles.invalid,
        invalid && isFocused && styles.invalidFocused,
      ]}
      {...props}
    />
  );
};

export default Input;
