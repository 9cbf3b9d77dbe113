// Sends JSON requests to the API, anonymously or for one session.
import type { z } from 'zod';

import type { Network } from '../../platform/Network';
import {
  createClientError,
  createResponseError,
  isSessionError,
} from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  signal?: AbortSignal;
}

interface ParsedResponse {
  response: Response;
  body: unknown;
}

interface Credentials {
  sessionToken: string;
  onSessionRejected?(): void;
}

/** Returns undefined if `text` is empty or is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export class HttpClient {
  private readonly closeController = new AbortController();

  constructor(
    private readonly network: Network,
    private readonly credentials?: Credentials
  ) {}

  /** Fails the requests in flight and all later ones with `signInRequired`. */
  close(): void {
    this.closeController.abort();
  }

  /** Requires a 204, so that a proxy's 200 page does not pass as success. */
  async sendRequest(request: ApiRequest): Promise<void> {
    const { response } = await this.fetchSuccessResponse(request);
    if (response.status !== 204) {
      throw createClientError('unexpectedResponse');
    }
  }

  async fetchJson<Result>(
    request: ApiRequest,
    responseSchema: z.ZodType<Result>
  ): Promise<Result> {
    const { body } = await this.fetchSuccessResponse(request);
    const result = responseSchema.safeParse(body);
    if (!result.success) {
      throw createClientError('unexpectedResponse');
    }
    return result.data;
  }

  private async fetchSuccessResponse(
    request: ApiRequest
  ): Promise<ParsedResponse> {
    this.assertNotAborted(request);
    const { response, body } = await this.fetchWithTimeout(request);
    this.assertNotAborted(request);
    if (response.ok) {
      return { response, body };
    }
    const error = createResponseError(response, body);
    if (isSessionError(error)) {
      this.credentials?.onSessionRejected?.();
    }
    throw error;
  }

  private async fetchWithTimeout(request: ApiRequest): Promise<ParsedResponse> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const signals = [this.closeController.signal, request.signal];
    signals.forEach(signal => signal?.addEventListener('abort', abortRequest));
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    try {
      const response = await this.network.fetch(
        `${this.network.apiBaseUrl}${request.path}`,
        {
          method: request.method,
          headers: this.buildHeaders(request),
          body: request.body && JSON.stringify(request.body),
          signal: controller.signal,
        }
      );
      return { response, body: parseJson(await response.text()) };
    } catch {
      this.assertNotAborted(request);
      throw createClientError(
        controller.signal.aborted ? 'timeout' : 'offline'
      );
    } finally {
      clearTimeout(timer);
      signals.forEach(signal =>
        signal?.removeEventListener('abort', abortRequest)
      );
    }
  }

  private buildHeaders({ body }: ApiRequest): Record<string, string> {
    const headers: Record<string, string> = { Accept: 'application/json' };
    if (body) {
      headers['Content-Type'] = 'application/json';
    }
    if (this.credentials) {
      headers.Authorization = `Bearer ${this.credentials.sessionToken}`;
    }
    return headers;
  }

  private assertNotAborted({ signal }: ApiRequest): void {
    if (signal?.aborted) {
      throw new Error('The request was aborted through its signal.');
    }
    if (this.closeController.signal.aborted) {
      throw createClientError('signInRequired');
    }
  }
}
