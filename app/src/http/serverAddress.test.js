import { signIn } from '@/testing/session';
import http from './client';
import { serverAddressSchema } from './serverAddress';

const REFUSED = 'The address must start with https:// so that store data is encrypted.';

const mockSend = jest.fn(async () => ({ status: 200, headers: {}, data: '{}' }));
jest.mock('axios', () =>
  Object.assign(jest.requireActual('axios'), { getAdapter: () => (config) => mockSend(config) }),
);

const read = (typed) => {
  const { data, error } = serverAddressSchema.safeParse(typed);
  return data ?? error.issues[0].message;
};

describe('a release build', () => {
  beforeEach(() => (global.__DEV__ = false));
  afterEach(() => (global.__DEV__ = true));

  test.each([
    ['staff.example.com', 'https://staff.example.com'],
    ['  Staff.Example.com:8443/ ', 'https://staff.example.com:8443'],
    ['HTTPS://staff.example.com/invite?code=ABCD', 'https://staff.example.com'],
    ['http://localhost:8080', 'http://localhost:8080'],
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
    ['http://[::1]:8080', 'http://[::1]:8080'],
    ['http://staff.example.com', REFUSED],
    ['http://localhost.example.com', REFUSED],
    ['http://127.0.0.1.example.com', REFUSED],
    ['http://localhost@example.com', REFUSED],
    ['', 'Enter the server address'],
    ['maple street', 'Enter an address such as store.example.com'],
    ['ftp://staff.example.com', 'Enter an address such as store.example.com'],
  ])('reads "%s" as: %s', (typed, expected) => expect(read(typed)).toBe(expected));

  test('sends nothing to a plain-HTTP server, even one in its build settings', async () => {
    await signIn({ serverUrl: 'http://staff.example.com' });
    await expect(http.get('/me')).rejects.toThrow(REFUSED);
    await expect(http.post('/auth/sign-in', {}, { anonymous: true })).rejects.toThrow(REFUSED);
    expect(mockSend).not.toHaveBeenCalled();
  });
});

test("a development build may use plain HTTP on the developer's network", async () => {
  await signIn({ serverUrl: read('http://laptop.test:8080') });
  await http.get('/me');
  expect(mockSend).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: 'http://laptop.test:8080/api/v1' }),
  );
});
