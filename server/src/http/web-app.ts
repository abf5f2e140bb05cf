import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export async function serveWebApp(app: FastifyInstance, webDir: string | null) {
  if (webDir) await app.register(staticFiles, { root: webDir });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return webDir && wantsPage
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'Not found.' });
  });
}
