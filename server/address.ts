import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Settings } from './settings';

/** Where a browser on this machine finds the listening server. */
export function localUrl(app: FastifyInstance): string {
  const { address, family, port } = app.server.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** The base of links in mails. Never a request's Host header, which its sender chooses. */
export const publicUrl = (app: FastifyInstance, settings: Settings): string =>
  settings.publicUrl ?? localUrl(app);
