import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components/common';
import type { SectionProps } from './sectionProps';

export function CommentSection({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (!detail.visit.comment) {
    return null;
  }
  return (
    <Card title={t('visit.softwareComment')}>
      <AppText>{detail.visit.comment}</AppText>
    </Card>
  );
}
