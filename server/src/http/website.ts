import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import plugin from 'fastify-plugin';

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  connectSrc: ["'self'", 'blob:'],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'blob:'],
  // react-native-web and expo-font write their style sheets into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const NAMED_BY_CONTENT = /[0-9a-f]{32}/;

/** Serves the exported website. Each screen's address gets the one page, which routes itself. */
export function websiteFrom(root: string): FastifyPluginAsync {
  return plugin(async (app) => {
    await app.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    });
    await app.register(staticFiles, {
      root,
      wildcard: false,
      globIgnore: ['**/*.map'],
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          NAMED_BY_CONTENT.test(path.slice(root.length))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    });
    app.get('/*', (request, reply) =>
      request.headers.accept?.includes('text/html')
        ? reply.sendFile('index.html')
        : reply.callNotFound(),
    );
  });
}
