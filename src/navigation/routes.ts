import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  SignIn: undefined;
  BusinessLoading: undefined;
  BusinessSetup: undefined;
  Register: undefined;
  Enrolment: undefined;
  MemberDetail: { memberId: string };
  MemberEdit: { memberId: string };
  Expiry: undefined;
  Plan: { hasPendingDraft: true } | undefined;
  Settings: undefined;
  BusinessDetails: undefined;
  NoticeEditor: undefined;
  Notice: { version: number };
  DeleteBusiness: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
