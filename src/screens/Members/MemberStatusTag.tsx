import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../components/common';
import type { MemberSummary } from '../../store/queries/memberQueries';
import type { Tone } from '../../styles/theme';

const TONES: Record<MemberSummary['status'], Tone> = {
  active: 'success',
  invited: 'colleague',
  notInvited: 'neutral',
  awaitingApproval: 'warning',
  accessEnded: 'neutral',
  inactive: 'neutral',
  accountDeleted: 'neutral',
};

export function MemberStatusTag({ status }: Pick<MemberSummary, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Tag tone={TONES[status]} label={t(`members.status.${status}`)} />
    </View>
  );
}
