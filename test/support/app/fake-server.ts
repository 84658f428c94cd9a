import type {
  Business,
  EnrolmentRequest,
  Member,
  MemberUpdateRequest,
  RenewalRequest,
} from '../../../src/types/api';
import {
  ACTIVE_PLAN,
  buildBusiness,
  buildDocument,
  buildEntitlement,
  buildMember,
} from '../builders';
import { buildErrorResponse, buildNetworkFailure, FakeTransport } from '../fake-transport';
import { runAndFlush } from './interactions';

export const SIGN_IN_CODE = 'ABCD2345EFGH6789JKMN2345';
export const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

export type ServerData = Partial<Pick<FakeServer, 'business' | 'entitlement' | 'members'>>;

/** Accepts and stores every write. A test scripts a refusal with `setRoute`. */
export class FakeServer extends FakeTransport {
  business: Business | null = buildBusiness();
  entitlement = buildEntitlement();
  members: Member[] = [];

  constructor(data: ServerData) {
    super();
    Object.assign(this, data);
    this.resetRoutes();
  }

  resetRoutes() {
    this.setRoute('POST /auth/sign-in', ({ body }) =>
      body?.signInCode ? TOKENS : { ...TOKENS, signInCode: SIGN_IN_CODE },
    );
    this.setRoute('POST /auth/refresh', TOKENS);
    this.setRoute('POST /auth/sign-out', null);
    this.setRoute(
      'GET /business',
      () => this.business ?? buildErrorResponse(404, 'business_not_found'),
    );
    this.setRoute('PUT /business', ({ body }) => {
      this.business = buildBusiness({ ...this.business, ...body });
      return this.business;
    });
    this.setRoute('DELETE /business', () => {
      this.business = null;
    });
    this.setRoute('GET /entitlement', () => this.entitlement);
    this.setRoute('POST /entitlement/:action', () => {
      this.entitlement = { ...this.entitlement, ...ACTIVE_PLAN };
      return this.entitlement;
    });
    this.setRoute('GET /members', () => this.members);
    this.setRoute('POST /members', ({ body }) => this.enrolMember(body as EnrolmentRequest));
    this.setRoute('POST /members/:id/renew', ({ route, body }) =>
      this.renewMember(this.getMember(route), body as RenewalRequest),
    );
    this.setRoute('PATCH /members/:id', ({ route, body }) =>
      this.updateMember(this.getMember(route), body as MemberUpdateRequest),
    );
    this.setRoute('DELETE /members/:id', ({ route }) => this.removeMember(this.getMember(route)));
  }

  /** Lasts until `resetRoutes`. */
  failAllRequests() {
    this.setRoute('.+', buildNetworkFailure());
  }

  listBodies(pattern: string) {
    return this.listRequests(pattern).map(request => request.body);
  }

  async emitEvent(type: string) {
    await runAndFlush(() => this.sockets.at(-1)!.emitEvent(type));
  }

  enrolMember({ document, consent, ...person }: EnrolmentRequest) {
    const { signaturePng, ...acknowledgement } = consent;
    return this.saveMember({
      ...buildMember(person),
      documents: [buildDocument(document)],
      consent: { id: 'consent-1', ...acknowledgement, hasSignature: Boolean(signaturePng) },
    });
  }

  renewMember(member: Member, { document, ...person }: RenewalRequest) {
    const oldDocuments = member.documents
      .filter(({ id }) => id !== document.id)
      .map(oldDocument => ({ ...oldDocument, current: false }));
    const documents = [buildDocument(document), ...oldDocuments];
    return this.saveMember({ ...member, ...person, documents });
  }

  private updateMember(member: Member, { document, ...person }: MemberUpdateRequest) {
    const documents = member.documents.map(storedDocument =>
      storedDocument.current ? { ...storedDocument, ...document } : storedDocument,
    );
    return this.saveMember({ ...member, ...person, documents });
  }

  private getMember(route: string) {
    return this.members.find(({ id }) => route.split('/').includes(id))!;
  }

  private removeMember(member: Member) {
    this.members = this.members.filter(({ id }) => id !== member.id);
  }

  private saveMember(member: Member) {
    this.removeMember(member);
    this.members.push(member);
    return member;
  }
}
