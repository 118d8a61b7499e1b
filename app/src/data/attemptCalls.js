// The calls behind the writes that must happen exactly once.

// A Save may have to wait for a settle, so it gives up sooner than other requests.
const SETTLE_TIMEOUT_MS = 8000;

const settle = (api, path, clientRequestId) =>
  api.post(path, { clientRequestId }, { timeout: SETTLE_TIMEOUT_MS });

export const cashoutCalls = (api) => ({
  create: (body) => api.post('/cashouts', { ...body, phoneTime: new Date().toISOString() }),
  settle: async (id) => (await settle(api, '/cashouts/settle', id)).cashout,
});

export const issueCalls = (api) => ({
  create: (body) => api.post('/vouchers/batch', body),
  settle: async (id) => (await settle(api, '/vouchers/settle', id)).batch,
});
