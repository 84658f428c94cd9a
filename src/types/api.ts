import type { components } from './schema';

type Schemas = components['schemas'];

export type Business = Schemas['Business'];
export type BusinessRequest = Schemas['BusinessRequest'];
export type BusinessType = Schemas['BusinessType'];
export type EnrolmentRequest = Schemas['EnrolmentRequest'];
export type Entitlement = Schemas['Entitlement'];
export type ErrorResponse = Schemas['Error'];
export type Member = Schemas['Member'];
export type MemberDetail = Schemas['MemberDetail'];
export type MemberDocument = Schemas['Document'];
export type MemberUpdateRequest = Schemas['PatchedMemberUpdateRequest'];
export type PrivacyNotice = Schemas['PrivacyNotice'];
export type PurchaseRequest = Schemas['PurchaseRequest'];
export type RefreshResult = Schemas['RefreshResult'];
export type RenewalRequest = Schemas['RenewalRequest'];
export type SignInCode = Schemas['SignInCode'];
export type SignInResult = Schemas['SignInResult'];
