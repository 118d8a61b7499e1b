import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffectEvent, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import { ValuesComeLate } from '@/components/atoms/Input/useEcho';
import { SetLayer } from './OverlayHost';

/**
 * Draws its children over the whole app, in the app's own window. React Native's Modal is a second window: iOS
 * drops one that opens beside another, and on Android it hears nothing of the keyboard and is not yet focusable
 * when `autoFocus` runs. The children keep their screen's navigation, but no other context from inside the host.
 */
const Overlay = ({ label, onRequestClose, children }) => {
  const id = useId();
  const setLayer = useContext(SetLayer);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  const announce = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(label));
  const goBack = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useLayoutEffect(() => {
    // Or typing would go on in the field beneath.
    Keyboard.dismiss();
    announce();
    const back = BackHandler.addEventListener('hardwareBackPress', goBack);
    return () => {
      back.remove();
      setLayer(id, null);
    };
  }, [id, setLayer]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ValuesComeLate value>{children}</ValuesComeLate>
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayer(id, { content, onRequestClose });
  });

  return null;
};

export default Overlay;
