import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings';

const own = "'self'";

/** Scripts come from this origin only. Photos, fonts and previews are made in the page, hence blob: and data:. */
export const securityHeaders = ({ publicUrl }: Settings): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [own],
      scriptSrc: [own, "'wasm-unsafe-eval'"],
      workerSrc: [own, 'blob:'],
      styleSrc: [own, "'unsafe-inline'"],
      imgSrc: [own, 'blob:', 'data:'],
      fontSrc: [own, 'blob:', 'data:'],
      connectSrc: [own, 'blob:', 'data:'],
      frameSrc: [own, 'blob:'],
      // Browsers show a PDF in a frame as an embedded object.
      objectSrc: ['blob:'],
      baseUri: ["'none'"],
      formAction: [own],
      frameAncestors: [own],
    },
  },
  strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
});
