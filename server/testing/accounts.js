import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { bodyOrThrow, createMember, TEST_PASSWORD } from './client.js';

/** A 1×1 PNG. */
export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const postAuth = (server, action, body) => server.call('POST', `/auth/${action}`, { body });

export const signIn = (server, { email }, password = TEST_PASSWORD) =>
  postAuth(server, 'sign-in', { email, password });

/** With exactly this token, where a member's own calls would sign in again. */
export const readMe = (server, { accessToken }) => server.call('GET', '/me', { accessToken });

/** `[409, 'last_manager']`. */
export const outcomeOf = ({ status, body }) => [status, body.code];

export const sortedStatuses = (responses) => responses.map(({ status }) => status).sort();

/** Brings an existing account into the manager's store, and gives it as a member there. */
export const bringIn = async (server, manager, { email }, role = 'staff') => {
  const { code } = await manager.post('/invites', { email, role });
  const session = bodyOrThrow(await postAuth(server, 'accept-invite', { code, password: TEST_PASSWORD }));
  return createMember(server, session, manager.storeId);
};

export const putPhoto = async (server, { session }, bytes, contentType = 'image/png') => {
  const response = await fetch(`${server.url}/api/v1/me/photo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${session.accessToken}`, 'content-type': contentType },
    body: bytes,
  });
  return { status: response.status, body: await response.json() };
};

export const filesUnder = (folder) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .sort();

export const mailTo = ({ dataDir }, { email }) =>
  filesUnder(join(dataDir, 'outbox'))
    .map((file) => readFileSync(file, 'utf8'))
    .filter((letter) => letter.startsWith(`To: ${email}\n`));

/** Every row of every table, as text. */
export const dumpDatabase = async (db) => {
  let text = '';
  for (const { name } of await db.introspection.getTables())
    text += JSON.stringify(await db.selectFrom(name).selectAll().execute());
  return text;
};
