import { AppError } from '@store-staff/core/errors';
import { currentLanguage } from '@store-staff/core/language';
import axios from 'axios';
import { readTokens, saveTokens, withTokenLock } from '@/device/tokenStore';
import { session } from '@/session/store';
import { apiUrl, transport } from './transport';

// Long enough for bad Wi-Fi, short enough for someone with a queue to learn where they stand.
const TIMEOUT_MS = 12_000;

/** The tokens of that user, who may have signed out since the request was made. */
const tokensOf = (userId) => {
  const tokens = readTokens();
  if (!tokens || tokens.userId !== userId) throw new AppError('unauthorized');
  return tokens;
};

const sharingOneRun = (task) => {
  const runs = new Map();
  return (key, ...args) => {
    if (!runs.has(key))
      runs.set(
        key,
        task(key, ...args).finally(() => runs.delete(key)),
      );
    return runs.get(key);
  };
};

const refreshSession = sharingOneRun((refusedAccessToken, userId) =>
  withTokenLock(async () => {
    const { accessToken, refreshToken } = tokensOf(userId);
    if (accessToken !== refusedAccessToken) return;
    const isSameSession = () => readTokens()?.refreshToken === refreshToken;
    try {
      const { data } = await http.post('/auth/refresh', { refreshToken, userId }, { anonymous: true });
      if (!isSameSession()) return;
      await saveTokens({ userId, accessToken: data.accessToken, refreshToken: data.refreshToken });
      await session().setUser(data.user);
    } catch (error) {
      if (error.status === 401 && isSameSession())
        await session().end(error.message, Boolean(error.details.deactivated));
      throw error;
    }
  }),
);

const reloadUser = sharingOneRun(async (userId) => {
  const { data } = await http.get('/me', { userId, reloadingUser: true });
  await session().setUser(data);
});

// A 403 means that the user's role or stores are no longer what the app believes.
const handleForbidden = async ({ url, userId }) => {
  // If the reload fails too, the refusal stands as it is.
  await reloadUser(userId).catch(() => {});
  const { user, storeId, setAccessDenied } = session();
  const refusedStoreId = url.match(/^\/stores\/([^/?]+)/)?.[1] ?? storeId;
  if (user?.id === userId && refusedStoreId === storeId) setAccessDenied(true);
};

const sendAsUser = async (config) => {
  const sendWith = ({ accessToken }) =>
    transport({ ...config, headers: config.headers.concat({ Authorization: `Bearer ${accessToken}` }) });
  const tokens = tokensOf(config.userId);
  try {
    return await sendWith(tokens);
  } catch (error) {
    if (error.status !== 401) throw error;
    await refreshSession(tokens.accessToken, config.userId);
    return sendWith(tokensOf(config.userId));
  }
};

const adapter = async (request) => {
  const { serverUrl, user } = session();
  const config = {
    ...request,
    baseURL: request.baseURL ?? apiUrl(serverUrl),
    headers: request.headers.concat({ 'Accept-Language': currentLanguage() }),
    userId: request.userId ?? user?.id,
  };
  if (config.anonymous) return transport(config);
  try {
    return await sendAsUser(config);
  } catch (error) {
    if (error.status === 403 && !config.reloadingUser) await handleForbidden(config);
    throw error;
  }
};

/**
 * axios under /api/v1. It rejects with the core's AppError: `code`, `message`, `details` and `status`, which
 * is 0 with `no_connection`. Beside axios's own options, a request takes `anonymous: true` to go without a
 * session, and `userId` to go under that user's session or not at all.
 */
const http = axios.create({
  adapter,
  timeout: TIMEOUT_MS,
  // The API uses no cookies. Asking a browser for one holds each request back until the screen is drawn.
  withXSRFToken: false,
});

export default http;
