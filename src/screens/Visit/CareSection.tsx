import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components/common';
import { CareChecklist } from '../../components/visits/CareChecklist';
import type { SectionProps } from './sectionProps';

export function CareSection({
  detail,
  isEditable,
}: SectionProps & { isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  if (detail.careItems.length === 0) {
    return (
      <Card title={t('visit.care.title')}>
        <AppText color="textMuted">{t('visit.care.empty')}</AppText>
      </Card>
    );
  }
  return (
    <Card title={t('visit.care.title')} isList>
      {isEditable && (
        <AppText variant="caption" color="textMuted">
          {t('visit.care.hint')}
        </AppText>
      )}
      <CareChecklist item={detail} isEditable={isEditable} />
    </Card>
  );
}
