import { faFilePrescription } from '@fortawesome/free-solid-svg-icons/faFilePrescription';
import { faKitMedical } from '@fortawesome/free-solid-svg-icons/faKitMedical';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, DividedList, Icon, ListRow, Notice } from '../../components/common';
import { useSeriesLabels } from '../../components/series/useSeriesLabels';
import { findItemsToRenew, hasEnded } from '../../domain/carePlan';
import type { CarePlanItem } from '../../domain/entities';
import { capitalize } from '../../i18n/formatters';
import { useToday } from '../../store/useToday';

interface Props {
  carePlan: readonly CarePlanItem[];
}

function useOpenItem(): (item: CarePlanItem) => void {
  const navigation = useNavigation();
  return ({ id, patientId }) => navigation.navigate('CarePlanItem', { patientId, itemId: id });
}

export function RenewalNotices({ carePlan }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatEnding } = useSeriesLabels();
  const openItem = useOpenItem();
  return findItemsToRenew(carePlan, useToday()).map(item => (
    <Notice
      key={item.id}
      tone="warning"
      icon={faFilePrescription}
      title={t('carePlan.renewalTitle')}
      message={formatEnding(item)}
      action={{ label: t('carePlan.renew'), onPress: () => openItem(item) }}
    />
  ));
}

export function CarePlanCard({ carePlan }: Props): ReactNode {
  const { t } = useTranslation();
  const { listPeriodLabels } = useSeriesLabels();
  const openItem = useOpenItem();
  const today = useToday();
  const [areEndedShown, setAreEndedShown] = useState(false);
  const currentItems = carePlan.filter(item => !hasEnded(item, today));
  const endedItems = carePlan.filter(item => hasEnded(item, today));

  if (carePlan.length === 0) {
    return (
      <Card title={t('carePlan.title')}>
        <AppText color="textMuted">{t('carePlan.empty')}</AppText>
      </Card>
    );
  }

  function describeItem(item: CarePlanItem): string {
    const labels = [item.actCode, item.frequency, ...listPeriodLabels(item)].filter(Boolean);
    return [item.instructions, capitalize(labels.join(' · '))].filter(Boolean).join('\n');
  }

  return (
    <Card title={t('carePlan.title')} isList>
      <DividedList>
        {[...currentItems, ...(areEndedShown ? endedItems : [])].map(item => (
          <ListRow
            key={item.id}
            title={item.label}
            subtitle={describeItem(item)}
            leading={
              <Icon
                icon={faKitMedical}
                color={hasEnded(item, today) ? 'textMuted' : 'primary'}
                size={20}
              />
            }
            onPress={() => openItem(item)}
          />
        ))}
      </DividedList>
      {endedItems.length > 0 && !areEndedShown && (
        <Button
          variant="text"
          label={t('carePlan.showEnded', { count: endedItems.length })}
          onPress={() => setAreEndedShown(true)}
        />
      )}
    </Card>
  );
}
