import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  ConfirmDialog,
  Divider,
  IconText,
  Notice,
  useToast,
} from '../../components/common';
import { getErrorMessage } from '../../i18n/errorMessages';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { discardChange, resendChange } from '../../services/actions/syncReviewActions';
import type { QueueItem } from '../../store/queries/syncQueries';
import { spacing } from '../../styles/tokens';
import { getCorrectableFields } from './corrections';
import { CorrectionSheet } from './CorrectionSheet';
import { describeChange } from './describeChange';
import { ReviewCard } from './ReviewCard';
import { useDescribeFields } from './useDescribeFields';
import { useReviewAction } from './useReviewAction';

interface Props {
  item: QueueItem;
  dependants?: readonly QueueItem[];
}

/** A change that the server refused, or lost in a restore. Only this device has its content. */
export function UnappliedChangeCard({ item, dependants = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { formatRecentTime } = useFormatters();
  const { isBusy, runReviewAction } = useReviewAction();
  const [openDialog, setOpenDialog] = useState<'correct' | 'discard' | null>(null);
  const isRefused = item.state === 'rejected';
  const changeId = item.id;

  return (
    <ReviewCard
      title={describeChange(item).title}
      subtitle={capitalize(formatRecentTime(item.queuedAt))}
    >
      {isRefused ? (
        <Notice
          tone="danger"
          title={t('syncStatus.refused.title')}
          message={getErrorMessage(item.errorCode)}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('syncStatus.restore.title')}
          message={t('syncStatus.restore.message')}
        />
      )}
      <ChangeContent item={item} />
      {dependants.map(dependant => (
        <View key={dependant.id} style={styles.dependant}>
          <Divider />
          <IconText
            icon={describeChange(dependant).icon}
            iconColor="primary"
            text={describeChange(dependant).title}
            variant="bodyMedium"
          />
          <ChangeContent item={dependant} />
        </View>
      ))}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('syncStatus.refused.discard')}
          isDisabled={isBusy}
          onPress={() => setOpenDialog('discard')}
        />
        {isRefused && getCorrectableFields(item).length > 0 ? (
          <Button
            label={t('syncStatus.refused.correct')}
            isDisabled={isBusy}
            onPress={() => setOpenDialog('correct')}
          />
        ) : (
          <Button
            label={t(isRefused ? 'syncStatus.refused.resend' : 'syncStatus.restore.apply')}
            isDisabled={isBusy}
            onPress={() =>
              runReviewAction(resendChange, { changeId }, t('syncStatus.refused.resent'))
            }
          />
        )}
      </ButtonRow>
      {openDialog === 'correct' && (
        <CorrectionSheet
          item={item}
          onClose={() => setOpenDialog(null)}
          onResent={() => {
            setOpenDialog(null);
            showToast({ message: t('syncStatus.refused.resent') });
          }}
        />
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title={t('syncStatus.refused.discardTitle')}
          message={
            dependants.length > 0
              ? t('syncStatus.refused.discardWithDependants', { count: dependants.length })
              : t('syncStatus.refused.discardMessage')
          }
          confirmLabel={t('syncStatus.refused.confirmDiscard')}
          isDestructive
          onCancel={() => setOpenDialog(null)}
          onConfirm={() => {
            setOpenDialog(null);
            void runReviewAction(discardChange, { changeId });
          }}
        />
      )}
    </ReviewCard>
  );
}

function ChangeContent({ item }: { item: QueueItem }): ReactNode {
  const describeFields = useDescribeFields();
  // In an update of details, an emptied field is part of the change.
  const fields = describeFields(item.changedFields).filter(
    ({ isEmpty }) => !isEmpty || item.type === 'update',
  );
  return (
    fields.length > 0 && (
      <View style={styles.content}>
        {fields.map(({ name, label, text }) => (
          <View key={name} accessible style={styles.field}>
            <AppText color="textMuted" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="bodyMedium" selectable style={styles.value}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  dependant: { gap: spacing.sm },
  content: { gap: spacing.xs, paddingVertical: spacing.xs },
  field: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 2 },
});
