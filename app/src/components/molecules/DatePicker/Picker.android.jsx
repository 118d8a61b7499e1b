import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { atLocalNoon, localDateOf } from './localNoon';

/** Android's picker is a dialog of its own. It is opened once, since reopening would undo what was tapped. */
const Picker = ({ value, min, max, onPick, onClose }) => {
  const close = useEffectEvent((moment) => {
    onClose();
    if (moment) onPick(localDateOf(moment));
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: atLocalNoon(value),
      minimumDate: atLocalNoon(min),
      maximumDate: atLocalNoon(max),
      onValueChange: (_event, moment) => close(moment),
      onDismiss: () => close(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export default Picker;
