import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct horse battery';

/** One call to the API over a real socket: `{ status, headers, body }`. */
export const callApi = async (serverUrl, method, path, { body, accessToken } = {}) => {
  const response = await fetch(`${serverUrl}/api/v1${path}`, {
    method,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await response[isJson ? 'json' : 'text'](),
  };
};

export const bodyOrThrow = ({ status, body }) => {
  if (status >= 400) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
};

const methods = (send) =>
  Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((name) => [
      name,
      (path, body) => send(name.toUpperCase(), path, body),
    ]),
  );

export const emailFor = (displayName) =>
  `${displayName.toLowerCase().replace(/[^a-z]/g, '')}.${randomUUID().slice(0, 6)}@example.com`;

/**
 * A signed-in person in one store. Paths are relative to that store.
 * `get`, `post`, … give the body and throw on a refusal; `attempt.get`, … give `{ status, body }`.
 */
export const createMember = (server, session, storeId = session.user.storeId) => {
  const { id, email, displayName } = session.user;
  let { accessToken } = session;

  const call = async (method, path, body) => {
    const send = () => callApi(server.url, method, path, { body, accessToken });
    const response = await send();
    if (response.status !== 401) return response;
    // Tests move the clock by days, which outruns the token.
    const again = await callApi(server.url, 'POST', '/auth/sign-in', {
      body: { email, password: TEST_PASSWORD },
    });
    accessToken = again.body.accessToken ?? accessToken;
    return send();
  };
  const inStore = (method, path, body) => call(method, `/stores/${storeId}${path}`, body);

  const member = {
    id,
    email,
    displayName,
    password: TEST_PASSWORD,
    storeId,
    session,
    call,
    attempt: methods(inStore),
    ...methods(async (...request) => bodyOrThrow(await inStore(...request))),

    hire: async (name, role = 'staff') => {
      const { code } = await member.post('/invites', { email: emailFor(name), role });
      const body = { code, displayName: name, password: TEST_PASSWORD };
      return createMember(
        server,
        bodyOrThrow(await callApi(server.url, 'POST', '/auth/accept-invite', { body })),
      );
    },
    addCustomer: (name = 'Dana Ruiz', phone = '555 201 3344') => member.post('/customers', { name, phone }),
    addMachines: async (count) => {
      const labels = Array.from({ length: count }, (_, index) => `Machine ${index + 1}`);
      return (await member.post('/machines/batch', { labels })).items;
    },
    issueVoucher: (amountCents) => member.post('/vouchers', { clientRequestId: randomUUID(), amountCents }),
    pay: (customer, amountCents, more) => member.post('/cashouts', cashoutBody(customer, amountCents, more)),
  };
  return member;
};

export const cashoutBody = (customer, amountCents, more) => ({
  clientRequestId: randomUUID(),
  customerId: customer.id,
  type: 'normal',
  amountCents,
  ...more,
});

export const withoutProof = { type: 'without_proof', reason: 'Printer jam' };

export const readingOf = (machine, [in1Cents, in2Cents, out1Cents, out2Cents]) => ({
  machineId: machine.id,
  in1Cents,
  in2Cents,
  out1Cents,
  out2Cents,
});
