import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSuggestions } from '../../../data/cashouts';

/** The suggestions as they were when the screen came into view, so that no chip moves under a thumb. */
export const useSteadySuggestions = () => {
  const { data } = useSuggestions();
  const isFocused = useIsFocused();
  const [steady, setSteady] = useState(data);
  if (steady !== data && (!isFocused || steady === undefined)) setSteady(data);
  return steady;
};
