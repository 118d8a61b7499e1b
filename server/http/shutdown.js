const GRACE_MS = 20_000;
const SWEEP_MS = 50;

/** Call before listening. Gives a function that closes the server once the requests in flight are answered. */
export const prepareShutdown = (app) => {
  const sockets = new Set();
  for (const event of ['connection', 'secureConnection']) {
    app.server.on(event, (socket) => {
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
    });
  }

  // Browsers keep connections after a reply and open spare ones, and each would hold the server open.
  const closeUnused = () => {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  };

  return async () => {
    const sweep = setInterval(closeUnused, SWEEP_MS);
    const deadline = setTimeout(() => {
      app.log.warn('Stopping without the requests that are still unfinished');
      for (const socket of sockets) socket.destroy();
    }, GRACE_MS);
    await app.close().finally(() => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  };
};
