// For tests of a database that fails.
import { cashoutBody } from './client.js';
import { createTestLocation } from './database.js';
import { startServerProcess } from './process.js';
import { startRelay } from './relay.js';

export const UNAVAILABLE = [503, 'storage_unavailable'];

/** `pay` tries a cashout of $1 and gives the reply. */
export const counterOf = async (manager) => {
  const customer = await manager.addCustomer();
  const pay = () => manager.attempt.post('/cashouts', cashoutBody(customer, 100, { note: 'n'.repeat(200) }));
  return { manager, pay, paidCents: async () => (await manager.get('/home')).paidTodayCents };
};

export const openCounter = async (server) => counterOf(await server.openStore());

/** A server process that reaches PostgreSQL through a relay. */
export const serveThroughRelay = async (t) => {
  const location = await createTestLocation();
  const relay = await startRelay(t, location.databaseUrl);
  const server = await startServerProcess({ ...location, databaseUrl: relay.url });
  t.after(() => server.kill().then(location.remove));
  return { location, relay, server };
};
