import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { colors, maxScale } from '@/theme';
import { styles } from './styles';

// react-native-web selects on a timer, which a quick first digit beats: the second would then replace it.
const SELECTS_BY_ITSELF = Platform.OS !== 'web';

/** The bare box that every field is built on. Focus is its own state, so focusing redraws nothing else. */
const Input = ({ invalid, readOnly, selectTextOnFocus, onFocus, onBlur, style, ...props }) => {
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={Boolean(invalid)}
      readOnly={readOnly}
      maxFontSizeMultiplier={maxScale.heading}
      placeholderTextColor={colors.placeholder}
      selectTextOnFocus={selectTextOnFocus && SELECTS_BY_ITSELF}
      onFocus={(event) => {
        if (selectTextOnFocus && !SELECTS_BY_ITSELF) event.target.select();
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
