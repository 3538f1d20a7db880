import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';

/** The bundler puts a hash of the content into the names of scripts, styles, fonts and images. */
const HASHED = /[.-][0-9a-f]{20,}[.@][^/\\]*$/;

const firstSegment = (url: string): string => url.split(/[/?]/)[1] ?? '';

/** Serves the built web app, and its page for each of the app's own routes. */
export async function serveSite(app: FastifyInstance, apiUrls: string[], webDir?: string): Promise<void> {
  const isAppRoute = ({ method, url, headers }: FastifyRequest): boolean =>
    ['GET', 'HEAD'].includes(method) &&
    Boolean(headers.accept?.includes('text/html')) &&
    !/^[^?]*\./.test(url) &&
    !apiUrls.some((apiUrl) => firstSegment(apiUrl) === firstSegment(url));

  if (webDir) {
    await app.register(staticFiles, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }

  app.setNotFoundHandler(async (request, reply) => {
    if (!webDir || !isAppRoute(request)) throw new Refusal(404, 'notFound');
    return reply.sendFile('index.html');
  });
}
