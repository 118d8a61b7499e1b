import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import MoneyField from './MoneyField';

const Form = ({ start }) => {
  const [text, setText] = useState(start);
  return <MoneyField variant="compact" label="IN 1" value={text} onChangeText={setText} />;
};

/** The field as Android's ReactEditText runs it: `selectTextOnFocus` selects on focus, and again at a layout. */
const openField = (start) => {
  render(<Form start={start} />);
  const field = () => screen.getByLabelText('IN 1');
  let isSelected = false;
  TextInput.prototype.setSelection = (from, to) => (isSelected = to - from === field().props.value.length);
  const selectIfAsked = () => (isSelected ||= Boolean(field().props.selectTextOnFocus));
  return {
    text: () => field().props.value,
    layOut: selectIfAsked,
    focus: () => {
      fireEvent(field(), 'blur');
      isSelected = false;
      fireEvent(field(), 'focus');
      selectIfAsked();
    },
    type: (keys) => {
      fireEvent.changeText(field(), (isSelected ? '' : field().props.value) + keys);
      isSelected = false;
    },
  };
};

test('typing replaces the figure that was there, and a change of layout loses no digit', () => {
  const field = openField('0.00');
  field.focus();
  field.type('12345');
  field.layOut();
  field.type('.50');
  expect(field.text()).toBe('12345.50');
});

test('coming back goes on with a half-typed amount, and replaces a whole one', () => {
  const field = openField('');
  field.focus();
  field.type('123');
  field.focus();
  field.type('45.50');
  expect(field.text()).toBe('12345.50');
  field.focus();
  field.type('7');
  expect(field.text()).toBe('7');
});
