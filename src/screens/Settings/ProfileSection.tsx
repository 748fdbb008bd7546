import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, DetailRow } from '../../components/common';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useMembership } from '../../store/hooks';

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const { practice, practitioner } = useMembership();
  const { displayName, email, phone } = practitioner;
  const phoneText = phone ? formatPhoneNumber(phone, practice.phoneRegion) : t('settings.addPhone');
  return (
    <Card isList>
      <DetailRow
        title={displayName}
        subtitle={`${email}\n${phoneText}`}
        leading={<Avatar name={displayName} size={52} />}
        route={{ name: 'EditProfile' }}
      />
    </Card>
  );
}
