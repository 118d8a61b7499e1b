import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { trackControl } from '@/components/atoms/Touchable/taps';
import { colors, maxScale } from '@/theme';
import { styles } from './styles';
import { useEcho } from './useEcho';

// TextInput's own `selectTextOnFocus` can select in the middle of typing, and the next digit then replaces the
// amount: Android selects at the field's next layout, and react-native-web on a timer.
const selectAll = Platform.select({
  web: (input) => input.select(),
  default: (input, text) => input.setSelection(0, text.length),
});

/**
 * The bare box that every field is built on. Focus is its own state, so focusing redraws nothing else.
 * `selectTextOnFocus` spares text that the user typed and may want to go on with, unless it `isComplete`.
 */
const Input = ({
  value,
  invalid,
  readOnly,
  selectTextOnFocus,
  isComplete,
  onChangeText,
  onFocus,
  onBlur,
  ref,
  style,
  ...props
}) => {
  const input = useRef(null);
  const lastTyped = useRef(null);
  const [shown, echo] = useEcho(value);
  const [isFocused, setFocused] = useState(false);
  useImperativeHandle(ref, () => input.current, []);
  useLayoutEffect(() => trackControl(input, input.current), []);

  return (
    <TextInput
      ref={input}
      value={shown}
      aria-invalid={Boolean(invalid)}
      readOnly={readOnly}
      maxFontSizeMultiplier={maxScale.heading}
      placeholderTextColor={colors.placeholder}
      onChangeText={(text) => {
        lastTyped.current = text;
        echo(text);
        onChangeText?.(text);
      }}
      onFocus={(event) => {
        const isHalfTyped = value === lastTyped.current && !isComplete;
        // A browser's `autoFocus` comes before the ref is set.
        if (selectTextOnFocus && value && !isHalfTyped) selectAll(input.current ?? event.target, value);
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
