import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import TouchRoot from './TouchRoot';

const STEPS = ['Submit', 'Lock day', 'Locked'];

const Steps = () => {
  const [step, setStep] = useState(0);
  return <Button label={STEPS[step]} onPress={() => setStep(step + 1)} />;
};

let now = 0;
const tapAfter = (ms) => {
  now += ms;
  const event = { nativeEvent: { pageX: 100, pageY: 600, timestamp: now } };
  fireEvent(screen.getByRole('button'), 'touchStart', event);
  fireEvent.press(screen.getByRole('button'), event);
};

test('a button that has just become another ignores the second tap, and takes a later one', () => {
  render(<Steps />, { wrapper: TouchRoot });
  tapAfter(1000);
  tapAfter(250);
  expect(screen.getByRole('button')).toHaveTextContent('Lock day');
  tapAfter(250);
  expect(screen.getByRole('button')).toHaveTextContent('Locked');
});

test('a screen reader’s press is never held back', () => {
  render(<Steps />, { wrapper: TouchRoot });
  tapAfter(1000);
  fireEvent.press(screen.getByRole('button'), { nativeEvent: {} });
  expect(screen.getByRole('button')).toHaveTextContent('Locked');
});

test('a button that stays takes every tap', () => {
  const onPress = jest.fn();
  render(<Button label="Next" onPress={onPress} />, { wrapper: TouchRoot });
  [1000, 90, 90].forEach(tapAfter);
  expect(onPress).toHaveBeenCalledTimes(3);
});
