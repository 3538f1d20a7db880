import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startTestServer, type TestServer } from './support';

const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = `entry-${'0123456789abcdef'.repeat(2)}.js`;
const asPage = { accept: 'text/html,*/*' };

let server: TestServer;
let root: string;
beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'inspection-site-'));
  const webDir = join(root, 'web');
  await mkdir(webDir);
  await writeFile(join(root, 'secret.txt'), 'outside');
  for (const [name, content] of Object.entries({
    'index.html': PAGE,
    'sw.js': '// worker',
    [SCRIPT]: '// app',
  })) {
    await writeFile(join(webDir, name), content);
    await writeFile(join(webDir, `${name}.br`), brotliCompressSync(content));
    await writeFile(join(webDir, `${name}.gz`), gzipSync(content));
  }
  server = await startTestServer({ webDir });
});
afterAll(async () => {
  await server.stop();
  await rm(root, { recursive: true });
});

test.each(['/', '/clients/42?tab=plans', '/reset-password?token=a.b&lang=de'])(
  '%s is the app',
  async (path) => {
    const { status, bytes, headers } = await server.stranger.get(path, asPage);
    expect([status, bytes.toString()]).toEqual([200, PAGE]);
    expect(headers.get('content-type')).toMatch(/^text\/html/);
    expect(headers.get('cache-control')).toBe('no-cache');
  },
);

test.each(['br', 'gzip', 'identity'])('a hashed file is sent as %s and cached for good', async (encoding) => {
  const { bytes, headers } = await server.stranger.get(`/${SCRIPT}`, { 'accept-encoding': encoding });
  expect(bytes.toString()).toBe('// app');
  expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
  expect(headers.get('content-type')).toContain('javascript');
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('vary')).toMatch(/accept-encoding/i);
});

test('the service worker is always checked for a new version', async () => {
  expect((await server.stranger.get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test.each(['/old-chunk.js', '/sync/unknown', '/auth/login', '/..%2Fsecret.txt'])(
  '%s is no page',
  async (path) => {
    const { status, body } = await server.stranger.get(path, asPage);
    expect([403, 404]).toContain(status);
    expect(body.message).toEqual(expect.any(String));
  },
);

test('security headers suit plain HTTP, and insist on HTTPS where that is the public address', async () => {
  const { headers } = await server.stranger.get('/', asPage);
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('strict-transport-security')).toBeNull();

  const secure = await startTestServer({ env: { PUBLIC_URL: 'https://example.com' } });
  const health = await secure.stranger.get('/health');
  await secure.stop();
  expect(health.headers.get('strict-transport-security')).toContain('max-age');
  expect(health.headers.get('cache-control')).toBe('no-store');
});

test('only the origin in CORS_ORIGIN may call from a browser', async () => {
  const origin = 'http://localhost:8081';
  const preflight = async ({ stranger }: TestServer) =>
    (
      await stranger.call('OPTIONS', '/media/key', undefined, {
        origin,
        'access-control-request-method': 'PUT',
      })
    ).headers;
  const open = await startTestServer({ env: { CORS_ORIGIN: origin } });
  const allowed = await preflight(open);
  await open.stop();
  expect(allowed.get('access-control-allow-origin')).toBe(origin);
  expect((await preflight(server)).get('access-control-allow-origin')).toBeNull();
});

test('a large answer is compressed', async () => {
  const owner = await server.signUp({ name: 'long name '.repeat(1000) });
  expect((await owner.get('/me')).headers.get('content-encoding')).toBe('gzip');
});
