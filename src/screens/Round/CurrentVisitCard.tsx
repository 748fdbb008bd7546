import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  IconText,
  Notice,
  StatusChip,
  Touchable,
} from '../../components/common';
import { useMarkNotesRead } from '../../components/notes/useMarkNotesRead';
import { useExternalLinks } from '../../components/useExternalLinks';
import { CareChecklist } from '../../components/visits/CareChecklist';
import { formatPatientName } from '../../components/visits/names';
import { useCareChecklist } from '../../components/visits/useCareChecklist';
import type { VisitProgress } from '../../components/visits/useVisitProgress';
import { VisitTags } from '../../components/visits/VisitTags';
import type { RoundItem } from '../../store/queries/roundQueries';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { CardNote } from './CardNote';

const NO_NOTES: RoundItem['nextVisitNotes'] = [];

interface Props {
  item: RoundItem;
  progress: VisitProgress;
  onOpen(visitId: string): void;
  onAddNote(item: RoundItem): void;
  onLongPress?(): void;
  /** Called with the card's view when the user's action has resized it or brought it up. */
  onStep(view: View): void;
}

/** The next visit with Start, or a started one with its care items and Complete. */
export const CurrentVisitCard = memo(function CurrentVisitCardContent({
  item,
  progress,
  onOpen,
  onAddNote,
  onLongPress,
  onStep,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openDirections } = useExternalLinks();
  const careItems = useCareChecklist(item);
  const { visit, patient } = item;
  const isStarted = visit.status === 'inProgress';
  const cardRef = useRef<View>(null);
  // The next visit's card comes up by itself, so only a start shows that it was looked at.
  useMarkNotesRead(isStarted ? item.nextVisitNotes : NO_NOTES);

  // A step, or a note written during the visit, changes the card's height.
  const ownNoteCount = item.nextVisitNotes.filter(note => note.visitId === item.id).length;
  useEffect(() => {
    if ((progress.isLocked || ownNoteCount > 0) && cardRef.current) {
      onStep(cardRef.current);
    }
  }, [isStarted, onStep, ownNoteCount, progress.isLocked]);

  return (
    <Card
      ref={cardRef}
      testID="current-visit"
      style={[styles.card, { borderColor: colors.accent }]}
    >
      <Touchable onPress={() => onOpen(item.id)} onLongPress={onLongPress} style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" color="primary">
            {t(isStarted ? 'round.now' : 'round.next', { time: visit.time })}
          </AppText>
          <StatusChip status={item.displayedStatus} />
        </View>
        <AppText variant="subtitle">{formatPatientName(patient)}</AppText>
        {!isStarted && careItems.length > 0 && (
          <AppText color="textMuted">
            {careItems.map(careItem => careItem.label).join(', ')}
          </AppText>
        )}
        {patient && (
          <View style={styles.access}>
            <IconText
              icon={faLocationDot}
              text={patient.address}
              variant="caption"
              color="textMuted"
            />
            {patient.accessInfo !== '' && (
              <IconText
                icon={faKey}
                text={patient.accessInfo}
                variant="caption"
                color="textMuted"
              />
            )}
          </View>
        )}
        <VisitTags item={item} variant="card" />
      </Touchable>
      {item.nextVisitNotes.map(note => (
        <CardNote key={note.id} note={note} visitId={item.id} />
      ))}
      {visit.comment ? <Notice title={t('visit.softwareComment')} message={visit.comment} /> : null}
      {isStarted && <CareChecklist item={item} isEditable />}
      {isStarted ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={faPenToSquare}
            label={t('visit.actions.addNote')}
            onPress={() => onAddNote(item)}
          />
          <Button
            icon={faCheck}
            label={t('visit.actions.complete')}
            isDisabled={progress.isLocked}
            onPress={() => progress.complete(item, careItems)}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          {patient && (
            <Button
              variant="secondary"
              icon={faDiamondTurnRight}
              label={t('visit.actions.navigate')}
              onPress={() => openDirections(patient)}
            />
          )}
          <Button
            icon={faPlay}
            label={t('visit.actions.start')}
            isDisabled={progress.isLocked}
            onPress={() => progress.start(item)}
          />
        </ButtonRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    borderWidth: 2,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md,
  },
  summary: { gap: 2 },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  access: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: 2,
    rowGap: 2,
  },
});
