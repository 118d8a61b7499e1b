import { splitTyped } from './splitTyped';

test.each([
  ['', '', ''],
  ['  Dana   Ruiz ', 'Dana Ruiz', ''],
  ['(555) 201-3344', '', '(555) 201-3344'],
  ['Dana Ruiz +1 555 201 3344', 'Dana Ruiz', '+1 555 201 3344'],
  ['Dana 2', 'Dana 2', ''],
])('%j starts the form with name %j and phone %j', (typed, name, phone) =>
  expect(splitTyped(typed)).toEqual({ name, phone }),
);
