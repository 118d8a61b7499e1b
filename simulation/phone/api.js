// Stands in for the app's http/client and data/storeScope, which need React Native: one shared refresh after a
// 401, sign-out only when that is refused, and errors with `status` and `code`.
export class Refusal extends Error {
  constructor({ status, body }) {
    super(body.message ?? body.code);
    Object.assign(this, { status, code: body.code, details: body });
  }
}

export const createApi = ({ random, network, odds }, phone, app) => {
  let refreshing = null;

  const transport = (request, timeoutMs) =>
    new Promise((resolve, reject) => {
      const hear = (response) => {
        if (!app.isAlive) return;
        if (random.chance(odds.kill)) phone.kill('awaiting a reply');
        else if (response.status >= 200 && response.status < 300) resolve(response.body);
        else reject(new Refusal(response));
      };
      if (phone.isOnline)
        network.send({ ...request, phone: phone.name, userId: phone.user.id }, hear, timeoutMs);
      else app.after(5, () => hear({ status: 0, body: { code: 'no_connection' } }));
    });

  const tokens = () => {
    if (!phone.tokens) throw new Refusal({ status: 401, body: { code: 'unauthorized' } });
    return phone.tokens;
  };

  const refresh = async (refused) => {
    if (tokens() !== refused) return;
    try {
      const body = { refreshToken: refused.refreshToken };
      const renewed = await transport({ method: 'POST', path: '/auth/refresh', body });
      if (phone.tokens === refused) phone.tokens = renewed;
    } catch (error) {
      if (error.status === 401 && phone.tokens === refused) phone.signOut();
      throw error;
    }
  };

  const call = (method) => async (path, body, timeoutMs) => {
    const sendWith = ({ accessToken }) => transport({ method, path, body, accessToken }, timeoutMs);
    const first = tokens();
    try {
      return await sendWith(first);
    } catch (error) {
      if (error.status !== 401) throw error;
      await (refreshing ??= refresh(first).finally(() => (refreshing = null)));
      return sendWith(tokens());
    }
  };

  return { get: call('GET'), put: call('PUT'), post: call('POST'), patch: call('PATCH') };
};
