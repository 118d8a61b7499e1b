import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { datesFromTo } from '@store-staff/core/dates';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Providers } from '@/testing/render';
import DatePicker from './DatePicker';
import { atLocalNoon, localDateOf } from './localNoon';

const onPick = jest.fn();
const onClose = jest.fn();
const picker = () => (
  <DatePicker
    value="2027-03-14"
    min="2027-03-08"
    max="2027-03-15"
    onPick={(date) => onPick(date)}
    onClose={onClose}
  />
);

const system = Platform.select({
  android: {
    props: () => DateTimePickerAndroid.open.mock.lastCall[0],
    pick: (moment) => system.props().onValueChange({}, moment),
    cancel: () => system.props().onDismiss(),
  },
  ios: {
    props: () => screen.getByTestId('calendar').props,
    pick: (moment) => {
      fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, moment);
      fireEvent.press(screen.getByRole('button', { name: 'Choose' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
});

test('the system picker gets the store’s dates at local noon', () => {
  render(picker(), { wrapper: Providers });
  expect(system.props()).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 14, 12),
    minimumDate: new Date(2027, 2, 8, 12),
    maximumDate: new Date(2027, 2, 15, 12),
  });
});

test.each([0, 12, 23])('a pick at hour %i gives the date that the user saw', (hour) => {
  render(picker(), { wrapper: Providers });
  system.pick(new Date(2027, 2, 9, hour, 30));
  expect(onPick.mock.calls).toEqual([['2027-03-09']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('cancelling picks nothing, and a redraw does not open the picker again', () => {
  render(picker(), { wrapper: Providers });
  screen.rerender(picker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  system.cancel();
  expect(onPick).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('every date of a year survives the way to the picker and back', () => {
  const dates = datesFromTo('2027-01-01', '2027-12-31');
  expect(dates.map((date) => localDateOf(atLocalNoon(date)))).toEqual(dates);
});
