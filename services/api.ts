import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

/** A call that failed. Without a `status`, the server was not reached. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status?: number,
    /** Has its text under `serverErrors` or `errors` in the locale files. */
    readonly code?: string,
    /** The part of the body that was refused. */
    readonly field?: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export type Call = <T>(request: AxiosRequestConfig) => Promise<T>;

const TIMEOUT = 30_000;

function refusalOf(body: unknown): { message?: string; code?: string; field?: string } {
  try {
    return { ...(body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body) };
  } catch {
    return {};
  }
}

/** Calls to one server, as one signed-in user if there is a token. */
export const connectTo =
  (baseURL: string, token?: string): Call =>
  async <T>(request: AxiosRequestConfig) => {
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      const answer = await axios.request<T>({ baseURL, timeout: TIMEOUT, ...request, headers });
      // No call answers with a page: this is a Wi-Fi sign-in, or a proxy that stands in for the server.
      if (/^text\/html/i.test(String(answer.headers['content-type']))) throw new ApiError('Not the server');
      return answer.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const { message = error.message, code, field } = refusalOf(error.response?.data);
      throw new ApiError(message, error.response?.status, code, field);
    }
  };

export const isOffline = (error: unknown): boolean => error instanceof ApiError && error.status === undefined;
