import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useMembership } from '../../store/hooks';

type Props = Pick<ComponentProps<typeof Notice>, 'message' | 'action'>;

/** Shown to coordinators after a server restore, which may have undone a deactivation. */
export function MemberReviewNotice(props: Props): ReactNode {
  const { t } = useTranslation();
  const { practice, practitioner } = useMembership();
  if (!practice.needsMemberReview || !practitioner.canPlan) {
    return null;
  }
  return <Notice tone="warning" title={t('members.review.title')} {...props} />;
}
