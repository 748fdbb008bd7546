import { useEffect } from 'react';
import type { Schemas } from '../../domain/entities';
import { useGetMembersQuery } from '../../store/queries/memberQueries';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { useMembership } from '../../store/hooks';

interface MemberListResult {
  /** Undefined while loading, and after a failure, since the list may then be out of date. */
  memberList: Schemas['MemberList'] | undefined;
  error: unknown;
  refetch(): void;
}

/** Loads the members, and again whenever a sync changes one or the practice. For coordinators. */
export function useMemberList(): MemberListResult {
  const { practice } = useMembership();
  const { data: practitioners } = useGetPractitionersQuery();
  const { data, error, refetch } = useGetMembersQuery();

  useEffect(() => {
    void refetch();
  }, [practice, practitioners, refetch]);

  return { memberList: error ? undefined : data, error, refetch };
}
