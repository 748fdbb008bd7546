import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faKitMedical } from '@fortawesome/free-solid-svg-icons/faKitMedical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCareItemKey } from '../../domain/careItems';
import { hasEnded } from '../../domain/carePlan';
import type { CareItem } from '../../domain/entities';
import { setCarePerformed } from '../../services/actions/careChecklistActions';
import { useRunAction } from '../../store/hooks';
import type { RoundItem } from '../../store/queries/roundQueries';
import { AppText, Checkbox, DividedList, Icon, ListRow, Tag, useToast } from '../common';
import { useCareChecklist } from './useCareChecklist';

interface Props {
  item: RoundItem;
  /** Shows checkboxes. Otherwise the list shows what is planned, or what was performed. */
  isEditable: boolean;
}

export function CareChecklist({ item, isEditable }: Props): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { showError } = useToast();
  const careItems = useCareChecklist(item);

  function renderTrailing(careItem: CareItem, index: number): ReactNode {
    const { carePlanItemIds, date } = item.visit;
    const endingItem = item.endingCareItems.find(({ id }) => id === carePlanItemIds[index]);
    if (endingItem && hasEnded(endingItem, date)) {
      return <Tag tone="danger" label={t('carePlan.endedTag')} />;
    }
    return item.changedCareIndexes.includes(index) ? (
      <Tag tone="instruction" label={t('carePlan.changed')} />
    ) : (
      <ActCode careItem={careItem} />
    );
  }

  return (
    <View>
      <DividedList>
        {careItems.map((careItem, index) =>
          isEditable ? (
            <Checkbox
              key={index}
              label={careItem.label}
              description={careItem.instructions ?? undefined}
              trailing={<View>{renderTrailing(careItem, index)}</View>}
              isChecked={careItem.isPerformed}
              onChange={isPerformed =>
                runAction(setCarePerformed, {
                  visitId: item.id,
                  key: getCareItemKey(item.visit, index),
                  isPerformed,
                }).catch(showError)
              }
            />
          ) : (
            <CareRow
              key={index}
              careItem={careItem}
              trailing={renderTrailing(careItem, index)}
              isVisitDone={item.visit.status === 'done'}
            />
          ),
        )}
      </DividedList>
    </View>
  );
}

function CareRow({
  careItem,
  trailing,
  isVisitDone,
}: {
  careItem: CareItem;
  trailing: ReactNode;
  isVisitDone: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (isVisitDone && !careItem.isPerformed) {
    return (
      <ListRow
        title={careItem.label}
        subtitle={t('visit.care.notPerformed')}
        leading={<Icon icon={faCircleXmark} color="danger" size={20} />}
        trailing={trailing}
      />
    );
  }
  return (
    <ListRow
      title={careItem.label}
      subtitle={careItem.instructions ?? undefined}
      leading={
        <Icon
          icon={isVisitDone ? faCircleCheck : faKitMedical}
          color={isVisitDone ? 'success' : 'primary'}
          size={20}
        />
      }
      trailing={trailing}
    />
  );
}

function ActCode({ careItem }: { careItem: CareItem }): ReactNode {
  return careItem.actCode ? (
    <AppText variant="caption" color="textMuted">
      {careItem.actCode}
    </AppText>
  ) : null;
}
