import type { CivilDate } from '../../domain/civilDates';
import type { Member } from '../../domain/entities';
import type { Identity } from '../api/authApi';

/** `failed` means that the device's storage could not be opened; `Session.start` tries again. */
export type SessionStatus =
  | 'loading'
  | 'failed'
  | 'signedOut'
  | 'needsPractice'
  | 'awaitingApproval'
  | 'inactive'
  | 'signedIn';

/** Why the app returned to Sign-in other than by a plain sign-out. */
export type SignOutReason = 'expired' | 'revoked' | 'accountDeleted';

export interface SessionState {
  status: SessionStatus;
  identity: Identity | null;
  signOutReason: SignOutReason | null;
  /** Set while `status` is `signedIn`, like `today`. */
  member: Member | null;
  today: CivilDate | null;
  /** The cause of the `failed` status, such as `storage_full`. */
  errorCode: string | null;
}

export const INITIAL_SESSION_STATE: SessionState = {
  status: 'loading',
  identity: null,
  signOutReason: null,
  member: null,
  today: null,
  errorCode: null,
};

export function getSessionStatus(identity: Identity | null): SessionStatus {
  if (!identity) {
    return 'signedOut';
  }
  switch (identity.membership?.status) {
    case undefined:
      return 'needsPractice';
    case 'active':
      return 'signedIn';
    case 'awaitingApproval':
      return 'awaitingApproval';
    default:
      return 'inactive';
  }
}

/** Returns what the server answers for `identity` on the day after a locum's end date. */
export function toPushOnlyIdentity({ membership, ...identity }: Identity): Identity {
  return {
    ...identity,
    membership: membership && {
      ...membership,
      status: 'pushOnly',
      practice: null,
      practitioner: null,
    },
  };
}
