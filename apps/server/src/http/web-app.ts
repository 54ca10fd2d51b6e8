import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the web build under /app/. Any address that is not a file is one of the app's own pages. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  for (const url of ['/', '/app'])
    app.get(url, { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, path) =>
          response.setHeader(
            'Cache-Control',
            HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
          ),
      });
      web.setNotFoundHandler((request, reply) =>
        request.headers.accept?.includes('text/html')
          ? reply.sendFile('index.html')
          : reply.status(404).send(),
      );
    },
    { prefix: '/app' },
  );
}
