import { useRoute } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Keyboard, Modal, Text, TextInput } from 'react-native';
import TextField from '@/components/molecules/TextField/TextField';
import { Providers, renderScreen } from '@/testing/render';
import Dialog from './Dialog';

const show = (element) => render(element, { wrapper: Providers });

const Stacked = ({ titles, onClose }) => (
  <>
    <Text>The screen</Text>
    {titles.map((title) => (
      <Dialog key={title} title={title} onClose={() => onClose(title)} />
    ))}
  </>
);

const inReach = () => screen.queryAllByText(/The screen|Review|Conflict/).map(({ props }) => props.children);

const moveKeyboard = (event, height) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));

test('a dialog that opens beside another lies on top, and neither is a Modal for iOS to drop', () => {
  show(<Stacked titles={['Review']} />);
  screen.rerender(<Stacked titles={['Conflict', 'Review']} />);
  expect(inReach()).toEqual(['Conflict']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);

  screen.rerender(<Stacked titles={['Review']} />);
  expect(inReach()).toEqual(['Review']);
  screen.rerender(<Stacked titles={[]} />);
  expect(inReach()).toEqual(['The screen']);
});

test('Back closes the top dialog and goes no further', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  show(<Stacked titles={['Review']} onClose={onClose} />);
  screen.rerender(<Stacked titles={['Conflict', 'Review']} onClose={onClose} />);
  // React Native asks the latest listener first.
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose.mock.calls).toEqual([['Conflict']]);
});

test('a dialog ends the typing beneath it and stays above the keyboard, even one that was open before', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  moveKeyboard('keyboardDidShow', 280);
  show(<Dialog title="Add customer" />);
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('overlay')).toHaveStyle({ paddingBottom: 280 });
  moveKeyboard('keyboardDidHide', 0);
  expect(screen.getByTestId('overlay')).toHaveStyle({ paddingBottom: 0 });
});

test('a field whose text is kept outside the dialog is never drawn with the text from before a keystroke', () => {
  const Form = () => {
    const [text, setText] = useState('A');
    return (
      <Dialog title="Rename">
        <TextField label="Name" value={text} onChangeText={(typed) => setText(typed.toUpperCase())} />
      </Dialog>
    );
  };
  show(<Form />);
  const drawn = [];
  const draw = TextInput.prototype.render;
  jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    drawn.push(this.props.value);
    return draw.call(this);
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ab');
  expect(drawn).toEqual(['Ab', 'AB']);
});

test('what a dialog holds still knows its screen', () => {
  const RouteDate = () => <Text>{useRoute().params.date}</Text>;
  renderScreen(
    () => (
      <Dialog title="Review">
        <RouteDate />
      </Dialog>
    ),
    { date: '2027-03-04' },
  );
  expect(screen.getByText('2027-03-04')).toBeOnTheScreen();
});
