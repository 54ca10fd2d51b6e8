import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 25_000;
const SWEEP_MS = 50;

/** Lets requests in flight finish, without waiting for the connections that browsers and proxies keep open. */
export function closeGently(app: FastifyInstance): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  app.addHook('preClose', async () => {
    const deadline = Date.now() + GRACE_MS;
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
      if (sockets.size === 0) clearInterval(sweep);
    }, SWEEP_MS);
  });
}
