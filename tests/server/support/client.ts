import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls the API over HTTP. A Buffer is sent as it is, anything else as JSON. */
export function clientOf(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const json = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: json ? JSON.stringify(body) : (body as BodyInit | undefined),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }
  type Headers = Record<string, string>;
  return {
    call,
    get: (path: string, headers?: Headers) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Headers) => call('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: Headers) => call('PUT', path, body, headers),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

export const signUpForm = (fields: object = {}) => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  country: 'DE',
  language: 'en',
  ...fields,
});

/** A new account and a client that is signed in to it. */
export async function signUpAt(url: string, fields: object = {}) {
  const { status, body } = await clientOf(url).post('/auth/signup', signUpForm(fields));
  if (status !== 200) throw new Error(`Sign-up answered ${status}: ${body?.message}`);
  return { ...clientOf(url, body.token), token: body.token as string, user: body.user };
}

export type Client = ReturnType<typeof clientOf>;
export type TestAccount = Awaited<ReturnType<typeof signUpAt>>;
