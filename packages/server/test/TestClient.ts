// Calls the API through any fetch function, as a visitor or a signed-in user.
import { randomUUID } from 'node:crypto';

import {
  createFleetResponseSchema,
  fleetSurveyListResponseSchema,
  heatPageResponseSchema,
  heatResponseSchema,
  sessionResponseSchema,
  uploadResponseSchema,
  type HeatPage,
  type SessionResponse,
  type UploadedReading,
  type UploadRequest,
} from '@wavetrail/shared';

import { createReading, createUpload, VIEWPORT } from './factories';

export const PASSWORD = 'correct horse battery';

type FetchFunction = (url: string, options: RequestInit) => Promise<Response>;

export class TestClient {
  constructor(
    readonly url: string,
    private readonly fetchResponse: FetchFunction = fetch,
    readonly session?: SessionResponse
  ) {}

  get user() {
    return this.session!.user;
  }

  /** A Uint8Array `body` is sent as gzip. */
  async sendRequest(method: string, path: string, body?: unknown) {
    const isCompressed = body instanceof Uint8Array;
    const response = await this.fetchResponse(this.url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(isCompressed && { 'Content-Encoding': 'gzip' }),
        ...(this.session && {
          Authorization: `Bearer ${this.session.sessionToken}`,
        }),
      },
      body: isCompressed ? body : JSON.stringify(body),
    });
    const responseBody = JSON.parse((await response.text()) || 'null');
    const { status, headers } = response;
    return {
      status,
      headers,
      body: responseBody,
      errorCode: responseBody?.error?.code,
    };
  }

  get(path: string) {
    return this.sendRequest('GET', path);
  }

  post(path: string, body?: unknown) {
    return this.sendRequest('POST', path, body);
  }

  delete(path: string) {
    return this.sendRequest('DELETE', path);
  }

  signUp(email = `${randomUUID()}@example.com`) {
    return this.startSession('/auth/signup', {
      email,
      password: PASSWORD,
      displayName: 'Ada',
    });
  }

  signIn(email: string, password = PASSWORD) {
    return this.startSession('/auth/login', { email, password });
  }

  /** `layerPath` is `/community` or `/fleets/{id}`. */
  async getHeat(layerPath: string, query: Record<string, string> = {}) {
    const parameters = new URLSearchParams({
      bbox: VIEWPORT,
      metric: 'rsrp',
      ...query,
    });
    const { body } = await this.get(`${layerPath}/heat?${parameters}`);
    return heatResponseSchema.parse(body);
  }

  /** Follows the cursor to the last page. */
  async listHeatPages(fleetPath: string, query: Record<string, string> = {}) {
    const parameters = new URLSearchParams({ metric: 'rsrp', ...query });
    const pages: HeatPage[] = [];
    for (;;) {
      const { body } = await this.get(`${fleetPath}/cells?${parameters}`);
      const page = heatPageResponseSchema.parse(body);
      pages.push(page);
      if (page.nextCursor === null) {
        return pages;
      }
      parameters.set('cursor', page.nextCursor);
    }
  }

  /** Returns the uploaded survey. `readings` and `survey` override defaults. */
  async uploadSurvey(
    fleetPath: string,
    readings: Partial<UploadedReading>[],
    survey?: Partial<UploadRequest['survey']>
  ) {
    const upload = createUpload(readings.map(createReading), survey);
    const { body } = await this.post(`${fleetPath}/readings`, upload);
    uploadResponseSchema.parse(body);
    return upload.survey;
  }

  async listSurveys(fleetPath: string, query: Record<string, string> = {}) {
    const parameters = new URLSearchParams(query);
    const { body } = await this.get(`${fleetPath}/surveys?${parameters}`);
    return fleetSurveyListResponseSchema.parse(body).surveys;
  }

  /** Signs up an owner and creates their fleet. */
  async createFleet() {
    const owner = await this.signUp();
    const { body } = await owner.post('/fleets', { name: 'Survey team' });
    const { fleet, ...invitation } = createFleetResponseSchema.parse(body);
    const addMember = async () => {
      const member = await this.signUp();
      await member.post('/fleets/join', invitation);
      return member;
    };
    return { owner, fleet, invitation, addMember, path: `/fleets/${fleet.id}` };
  }

  private async startSession(path: string, credentials: object) {
    const { body } = await this.post(path, credentials);
    return new TestClient(
      this.url,
      this.fetchResponse,
      sessionResponseSchema.parse(body)
    );
  }
}
