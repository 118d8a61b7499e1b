import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A screen stays mounted beneath others, so coming back to it would otherwise show what it loaded then. */
export const useRefetchOnFocus = ({ refetch }) =>
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
