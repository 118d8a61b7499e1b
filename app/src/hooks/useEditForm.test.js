import { AppError } from '@store-staff/core/errors';
import { profileSchema } from '@store-staff/core/schemas/accounts';
import { act, renderHook } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { useEditForm } from './useEditForm';

const RECORD = { phone: '555 201 3344', address: '12 Elm Road' };

const openForm = () => {
  const send = jest.fn(async () => {});
  const { result, rerender } = renderHook(
    (values) => {
      const form = useEditForm({ schema: profileSchema, values, send });
      const { control } = form;
      return {
        form,
        phone: useController({ control, name: 'phone' }).field,
        address: useController({ control, name: 'address' }).field,
      };
    },
    { initialProps: RECORD },
  );
  return {
    send,
    receive: (changes) => act(async () => rerender({ ...RECORD, ...changes })),
    type: (name, text) => act(async () => result.current[name].onChange(text)),
    save: () => act(async () => void result.current.form.submit()),
    shown: () => [result.current.phone.value, result.current.address.value, result.current.form.hasChanges],
  };
};

test('only edited fields are sent, and the others follow the record', async () => {
  const { send, receive, type, save, shown } = openForm();
  await type('address', ' 9 Oak Lane ');
  await receive({ phone: '555 867 5309', address: 'From another phone' });
  expect(shown()).toEqual(['555 867 5309', ' 9 Oak Lane ', true]);
  await save();
  expect(send.mock.calls).toEqual([[{ address: '9 Oak Lane' }]]);
  expect(shown()[2]).toBe(false);
});

test('text typed during a save stays, and is the next edit', async () => {
  const { send, receive, type, save, shown } = openForm();
  let answer;
  send.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await type('address', '9 Oak');
  await save();
  await type('address', '9 Oak Lane');
  await receive({ address: '9 Oak' });
  await act(async () => answer());
  expect(shown()).toEqual([RECORD.phone, '9 Oak Lane', true]);
});

test.each([
  ['a lost reply', () => Promise.reject(new AppError('no_connection')), { address: RECORD.address }],
  ['a refusal', () => Promise.reject(new AppError('too_large')), {}],
  ['a save that was held back', async () => false, {}],
])('typing the old text back after %s', async (_name, outcome, changes) => {
  const { send, type, save } = openForm();
  send.mockImplementationOnce(outcome);
  await type('address', 'A mistake');
  await save();
  await type('address', RECORD.address);
  await save();
  expect(send).toHaveBeenLastCalledWith(changes);
});
