import { withoutBlackBackground } from './transparency';

jest.mock('expo-image-manipulator', () => ({ SaveFormat: { JPEG: 'jpeg', PNG: 'png' } }));

test.each([
  ['file:///cache/sticker.PNG', 'png'],
  ['file:///cache/sticker.webp', 'png'],
  ['file:///cache/selfie.jpg', 'jpeg'],
])('a phone saves %s as %s', (uri, format) => {
  expect(withoutBlackBackground({}, uri).format).toBe(format);
});
