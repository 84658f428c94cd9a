import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { type SpecimenId, SPECIMENS } from '../../dev/specimens/specimens';
import type { ProductId } from '../../src/services/billing/billing';
import type {
  Business,
  BusinessRequest,
  Entitlement,
  Member,
  SignInResult,
} from '../../src/types/api';
import { API_URL } from './environment';
import { buildEnrolmentRequest, type MemberOptions } from './members';

const DEFAULT_BUSINESS: BusinessRequest = {
  name: 'Palestra Aurora',
  type: 'gym',
  privacyNoticeText:
    'Palestra Aurora keeps your name, birth details, tax code and document details to manage your membership.',
};

function createHttpClient(): AxiosInstance {
  // Without keep-alive, no request can race the server's closing of an idle connection.
  const httpAgent = new Agent({ keepAlive: false });
  const httpClient = axios.create({ baseURL: API_URL, proxy: false, httpAgent });
  httpClient.interceptors.response.use(null, ({ config, message, response }: AxiosError) => {
    throw new Error(
      `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`,
    );
  });
  return httpClient;
}

/** A business on the real server, operated through the HTTP API as the device `deviceId`. */
export class Account {
  private enrolmentCount = 0;

  constructor(
    /** Authenticated, for the routes that have no method here. */
    readonly httpClient: AxiosInstance,
    readonly deviceId: string,
    readonly session: Required<SignInResult>,
    readonly business: Business,
  ) {}

  /** Spends a verification, unless `buyPlan` came first. */
  async enrolMember(options: MemberOptions = {}): Promise<Member> {
    const request = buildEnrolmentRequest(this.business, this.enrolmentCount++, options);
    return (await this.httpClient.post<Member>('/members', request)).data;
  }

  async enrolMembers(memberCount: number): Promise<Member[]> {
    const members: Member[] = [];
    while (members.length < memberCount) {
      members.push(await this.enrolMember());
    }
    return members;
  }

  enrolSpecimen(specimenId: SpecimenId, options: MemberOptions = {}): Promise<Member> {
    const { documentType, fields } = SPECIMENS[specimenId];
    return this.enrolMember({ documentType, ...fields, ...options });
  }

  /** Also claims the plan for `deviceId`. */
  async buyPlan(productId: ProductId = 'starter_monthly'): Promise<void> {
    await this.httpClient.post('/entitlement/purchase', {
      productId,
      receipt: `dev-${randomUUID()}`,
    });
    await this.httpClient.post('/entitlement/claim-device');
  }

  async listMembers(): Promise<Member[]> {
    return (await this.httpClient.get<Member[]>('/members')).data;
  }

  async getEntitlement(): Promise<Entitlement> {
    return (await this.httpClient.get<Entitlement>('/entitlement')).data;
  }
}

/** Creates an account with a business whose trial starts now. */
export async function createAccount(overrides: Partial<BusinessRequest> = {}): Promise<Account> {
  const httpClient = createHttpClient();
  const deviceId = randomUUID();
  const { data: session } = await httpClient.post<Required<SignInResult>>('/auth/sign-in', {
    deviceId,
  });
  httpClient.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  const { data: business } = await httpClient.put<Business>('/business', {
    ...DEFAULT_BUSINESS,
    ...overrides,
  });
  return new Account(httpClient, deviceId, session, business);
}
