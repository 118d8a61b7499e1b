import { createContext, useCallback, useState, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { clearOfKeyboard, styles } from './styles';

export const SetLayer = createContext(null);

const watchKeyboard = (notify) => {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, notify),
  );
  return () => listeners.forEach((listener) => listener.remove());
};

// KeyboardAvoidingView would miss a keyboard that was open before the layer was.
const Layer = ({ isTop, content, onRequestClose }) => {
  const keyboardHeight = useSyncExternalStore(watchKeyboard, () => Keyboard.metrics()?.height ?? 0);
  return (
    <View
      testID="overlay"
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={onRequestClose}
      style={[styles.scrim, clearOfKeyboard(keyboardHeight)]}
    >
      {content}
    </View>
  );
};

/** Draws every open Overlay above its children, the latest on top. A screen reader finds only the top one. */
const OverlayHost = ({ children }) => {
  const [layers, setLayers] = useState(() => new Map());
  const setLayer = useCallback(
    (id, layer) =>
      setLayers((before) => {
        const next = new Map(before).set(id, layer);
        if (!layer) next.delete(id);
        return next;
      }),
    [],
  );

  return (
    <SetLayer value={setLayer}>
      <View collapsable={false} aria-hidden={layers.size > 0} style={styles.app}>
        {children}
      </View>
      {Array.from(layers, ([id, layer], index) => (
        <Layer key={id} isTop={index === layers.size - 1} {...layer} />
      ))}
    </SetLayer>
  );
};

export default OverlayHost;
