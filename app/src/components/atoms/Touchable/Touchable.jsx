import { useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { Pressable } from 'react-native';
import { styles } from './styles';
import { acceptsPress, trackControl } from './taps';

/**
 * Everything tappable is built on this, so that it has a role, shows a press and follows the rule in doubleTap.js.
 * When its `purpose` changes, as from Submit to Lock day, it counts as a control that has just appeared.
 */
const Touchable = ({ role = 'button', purpose, onPress, ref, style, ...props }) => {
  const view = useRef(null);
  const control = useMemo(() => ({ purpose }), [purpose]);
  useImperativeHandle(ref, () => view.current, []);
  useLayoutEffect(() => trackControl(control, view.current), [control]);
  return (
    <Pressable
      ref={view}
      role={role}
      onPress={(event) => acceptsPress(control, event) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
};

export default Touchable;
