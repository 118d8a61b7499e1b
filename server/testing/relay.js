import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay on loopback in front of PostgreSQL. `onQuery` hears what is sent, just before the database does. */
export const startRelay = async (t, databaseUrl) => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const keep = (socket) => sockets.add(socket.on('error', () => {}));
  let state = 'open';

  const listener = createServer({ allowHalfOpen: true }, (near) => {
    keep(near);
    if (state === 'cut') near.destroy();
    if (state !== 'open') return;
    const far = connect(port || 5432, hostname);
    keep(far);
    near.on('data', (bytes) => relay.onQuery?.(bytes.toString('latin1')));
    near.pipe(far).pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');

  const relay = {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${listener.address().port}` }).href,
    cut: () => {
      state = 'cut';
      for (const socket of sockets) socket.destroy();
    },
    /** Answers nothing and closes nothing. The connections of that time stay dead after `mend`. */
    silence: () => {
      state = 'silent';
      for (const socket of sockets) socket.unpipe();
    },
    mend: () => (state = 'open'),
  };
  t.after(relay.cut);
  return relay;
};
