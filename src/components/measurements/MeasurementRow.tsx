import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeletionError } from '../../domain/deletion';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { deleteMeasurement } from '../../services/actions/measurementActions';
import { useMembership, useRunAction } from '../../store/hooks';
import type { AuthoredMeasurement } from '../../store/queries/measurementQueries';
import { ConfirmDialog, IconButton, ListRow, useToast } from '../common';
import { formatColleagueName } from '../visits/names';
import { formatMeasurement, MEASUREMENT_ICONS } from './measurementFormats';

interface Props {
  measurement: AuthoredMeasurement;
  /** Names the type and leaves out the date, for the list of one visit. */
  isInVisit?: boolean;
}

export function MeasurementRow({ measurement, isInVisit = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime, formatTime } = useFormatters();
  const { practitioner } = useMembership();
  const runAction = useRunAction();
  const { showError } = useToast();
  // An id, not a flag: a recycled row may show another measurement while the dialog is open.
  const [idToDelete, setIdToDelete] = useState<string | null>(null);

  const { authorName, id, measuredAt } = measurement;
  const labels = {
    type: t(`measurements.types.${measurement.type}`),
    value: formatMeasurement(measurement),
  };
  const deletionError = getDeletionError(measurement, practitioner.id);
  const isExported = deletionError === 'already_exported';
  const details = [
    ...(isInVisit
      ? [labels.type, formatTime(measuredAt)]
      : [capitalize(formatRelativeDateTime(measuredAt))]),
    authorName && formatColleagueName(authorName),
    isExported && t('measurements.exported'),
  ];

  function confirmDeletion(): void {
    setIdToDelete(null);
    runAction(deleteMeasurement, { measurementId: id }).catch(showError);
  }

  return (
    <>
      <ListRow
        icon={isInVisit ? MEASUREMENT_ICONS[measurement.type] : undefined}
        title={labels.value}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          deletionError !== 'not_author' && (
            <IconButton
              icon={faTrashCan}
              iconSize={16}
              color="textMuted"
              label={t(`measurements.deletion.${isExported ? 'exportedLabel' : 'label'}`, labels)}
              isDisabled={isExported}
              onPress={() => setIdToDelete(id)}
            />
          )
        }
      />
      {idToDelete === id && (
        <ConfirmDialog
          title={t('measurements.deletion.title')}
          message={t('measurements.deletion.message', labels)}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}
