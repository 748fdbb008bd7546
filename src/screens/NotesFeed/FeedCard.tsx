import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Tag, Touchable } from '../../components/common';
import { NoteItem } from '../../components/notes/NoteItem';
import { formatPatientName } from '../../components/visits/names';
import type { FeedItem } from '../../store/queries/notesFeedQueries';
import { useTheme } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';

interface Props {
  item: FeedItem;
  isNew: boolean;
  /** Adds the patient's name as a link. A feed of one patient has none. */
  onOpenPatient?(patientId: string): void;
}

export const FeedCard = memo(function FeedCardContent({
  item: { note, patient },
  isNew,
  onOpenPatient,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = formatPatientName(patient);
  const isForNextVisit = note.forNextVisit && !note.acknowledgedByVisitId;
  return (
    <Card
      testID="feed-note"
      style={[styles.card, { borderColor: isNew ? colors.accent : colors.surface }]}
    >
      {onOpenPatient && (
        <Touchable
          aria-label={t('notesFeed.openPatient', { name })}
          onPress={() => onOpenPatient(note.patientId)}
          style={styles.patient}
        >
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          <Icon icon={faChevronRight} color="textMuted" size={14} />
        </Touchable>
      )}
      <NoteItem note={note} />
      {(isNew || isForNextVisit) && (
        <View style={styles.tags}>
          {isNew && <Tag tone="primary" label={t('notesFeed.newTag')} />}
          {isForNextVisit && (
            <Tag tone="instruction" icon={faThumbtack} label={t('visit.notes.forNextVisit')} />
          )}
        </View>
      )}
    </Card>
  );
});

const AVATAR_COLUMN_WIDTH = 44;

const styles = StyleSheet.create({
  card: {
    borderWidth: 2,
    gap: spacing.sm,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md,
  },
  patient: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    marginTop: -spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingLeft: AVATAR_COLUMN_WIDTH,
  },
});
