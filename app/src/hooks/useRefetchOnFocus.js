import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * A screen stays mounted beneath others, so coming back to it would otherwise show what it loaded then.
 * `everyMs` repeats that while it is in view. A `refetchInterval` would redraw the screen as it is being covered.
 */
export const useRefetchOnFocus = ({ refetch }, { everyMs } = {}) =>
  useFocusEffect(
    useCallback(() => {
      const refresh = () => refetch({ cancelRefetch: false });
      refresh();
      const timer = everyMs && setInterval(() => focusManager.isFocused() && refresh(), everyMs);
      return () => clearInterval(timer);
    }, [refetch, everyMs]),
  );
