import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../domain/entities';
import { keepRoundOrder } from '../../services/actions/keptOrderActions';
import { useRunAction } from '../../store/hooks';
import { Button, useToast } from '../common';

/** Renders nothing for a round without repeating visits. */
export function KeepOrderButton({
  items,
  onKept,
}: {
  items: readonly { visit: Visit }[];
  onKept(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { showError, showToast } = useToast();
  const runAction = useRunAction();
  const date = items.find(({ visit }) => visit.seriesId)?.visit.date;
  if (!date) {
    return null;
  }
  const keepOrder = async (): Promise<void> => {
    await runAction(keepRoundOrder, { date });
    showToast({ message: t('series.orderKept') });
    onKept();
  };
  return (
    <Button
      variant="secondary"
      icon={faRepeat}
      label={t('series.keepOrder')}
      onPress={() => keepOrder().catch(showError)}
    />
  );
}
