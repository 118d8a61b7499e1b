import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useSuggestions } from '@/data/cashouts';

/** The suggestions as they were when the screen came into view, so that no chip moves under a thumb. */
export const useSteadySuggestions = () => {
  const { data } = useSuggestions();
  const navigation = useNavigation();
  const [steady, setSteady] = useState(data);
  if (steady === undefined && data !== undefined) setSteady(data);

  // The screen that is opening is drawn first.
  useEffect(() => {
    const catchUp = () => startTransition(() => setSteady(data));
    if (!navigation.isFocused()) catchUp();
    return navigation.addListener('blur', catchUp);
  }, [data, navigation]);
  return steady;
};
