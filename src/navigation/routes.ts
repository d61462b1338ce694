import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Rsvp} from '../types/entities';

type EventParams = {eventId: string};

export type RouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: {email: string};
  ResetPassword: {email: string};

  Events: undefined;
  EventForm: {eventId?: string};
  EventHome: EventParams;
  CoverPhoto: EventParams;
  Tiers: EventParams;
  TierForm: EventParams & {tierId?: string};
  ListForm: EventParams & {listId?: string};

  /** Without `listId`, the guests of every list. */
  GuestList: EventParams & {listId?: string; tierId?: string; rsvp?: Rsvp};
  GuestForm: EventParams & {guestId?: string; listId?: string};
  Search: EventParams;
  Scanner: EventParams;

  Invitation: EventParams & {guestId: string};
  MailInvitations: EventParams & {listId: string};
  Import: EventParams & {listId?: string; tierId?: string; pastedText?: string};
  Export: EventParams;

  Team: EventParams;
  MemberForm: EventParams & {membershipId?: string};
  Plan: EventParams;
  Stats: EventParams;
  Activity: EventParams;

  Alerts: undefined;
  SyncProblems: undefined;
  Settings: undefined;
  DisplayName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
