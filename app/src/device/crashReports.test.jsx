import { request as nodeRequest } from 'node:http';
import * as Sentry from '@sentry/react-native';
import { AppError } from '@store-staff/core/errors';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import http from '@/http/client';
import { Providers } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';

const SECRETS = /Dana|Ruiz|5552013344|access-1|refresh-1|sam@example|Okafor/i;

// A phone has fetch; Jest's React Native environment has only a shell of it.
global.fetch = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    nodeRequest(url, { method, headers }, (reply) =>
      resolve({ status: reply.resume().statusCode, headers: new Map() }),
    )
      .on('error', reject)
      .end(body);
  });

const appHandler = jest.fn();
ErrorUtils.setGlobalHandler(appHandler);

let CrashBoundary;
let sentryServer;
let sentryReply;

// The real SDK, started as the app starts it, against a loopback server in Sentry's place.
beforeEach(async () => {
  sentryReply = [200, {}];
  sentryServer = await startScriptedServer(() => sentryReply);
  process.env.EXPO_PUBLIC_SENTRY_DSN = `${sentryServer.url.replace('//', '//key@')}/1`;
  require('./crashReports').startCrashReports();
  CrashBoundary = require('@/screens/CrashBoundary').default;
  for (const method of ['error', 'log']) jest.spyOn(console, method).mockImplementation(() => {});
});

afterEach(() => Sentry.close());

const sentEvents = async () => {
  await Sentry.flush();
  return sentryServer.requests.map(({ text }) => JSON.parse(text.split('\n')[2]));
};

const renderCrashingOnce = (error) => {
  const fault = { error };
  const Fragile = () => {
    if (fault.error) throw fault.error;
    return <Text>Home</Text>;
  };
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
    { wrapper: Providers },
  );
  fault.error = null;
};

test('an unhandled error is reported with its place in the code and nothing about anyone', async () => {
  const api = await startScriptedServer(() => [200, { items: [{ name: 'Dana Ruiz', phone: '5552013344' }] }]);
  await signIn({ serverUrl: api.url });
  await http.get('/customers', { params: { q: 'ruiz' } });
  console.log('Dana Ruiz');
  Sentry.setUser({ email: 'sam@example.com' });
  Sentry.setExtra('customer', 'Dana Ruiz');

  const error = new TypeError(
    'Cannot read Dana Ruiz\n    at Dana (https://store.test/customers?q=5552013344:1:1)',
  );
  await ErrorUtils.getGlobalHandler()(Object.assign(error, { token: 'access-1' }), true);

  const [event, ...others] = await sentEvents();
  expect(others).toEqual([]);
  expect(event.exception.values).toMatchObject([{ type: 'TypeError', value: 'Message withheld' }]);
  expect(event.exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  expect(JSON.stringify(sentryServer.requests)).not.toMatch(SECRETS);
  expect(appHandler).toHaveBeenCalledWith(error, true);
});

test('a refusal that the app handles is not reported', async () => {
  const api = await startScriptedServer(() => [
    500,
    { code: 'internal', message: 'The server hit a problem' },
  ]);
  await signIn({ serverUrl: api.url });
  await expect(http.get('/home')).rejects.toMatchObject({ status: 500 });
  expect(await sentEvents()).toEqual([]);
});

test('a crashed screen is reported by its error code alone', async () => {
  renderCrashingOnce(new AppError('already_redeemed', { message: 'Paid to Dana Ruiz', phone: '5552013344' }));
  const [event] = await sentEvents();
  expect(event.exception.values).toMatchObject([{ type: 'AppError', value: 'already_redeemed' }]);
  expect(JSON.stringify(sentryServer.requests)).not.toMatch(SECRETS);
});

test('a crashed screen offers a way back, also while Sentry is unreachable', async () => {
  sentryReply = null;
  renderCrashingOnce(new RangeError('Out of range'));
  expect(await sentEvents()).toHaveLength(1);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
