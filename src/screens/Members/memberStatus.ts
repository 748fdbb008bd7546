import type { MemberSummary } from '../../store/queries/memberQueries';

type MemberStatus = MemberSummary['status'];

export const DEACTIVATED_STATUSES: readonly MemberStatus[] = ['inactive', 'accountDeleted'];
export const FORMER_STATUSES: readonly MemberStatus[] = ['accessEnded', ...DEACTIVATED_STATUSES];
