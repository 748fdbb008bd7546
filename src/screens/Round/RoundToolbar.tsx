import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSort } from '@fortawesome/free-solid-svg-icons/faSort';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton, IconText, Touchable } from '../../components/common';
import { sizes, spacing } from '../../styles/tokens';
import { useFontScale } from '../../styles/useFontScale';

/** With less room than this beside them, the buttons wrap onto their own line. */
const MIN_START_WIDTH = 140;

interface Props {
  finishedCount: number;
  isFinishedExpanded: boolean;
  onToggleFinished(): void;
  canReorder: boolean;
  isReordering: boolean;
  onToggleReordering(): void;
  onAddAppointment?(): void;
}

export function RoundToolbar(props: Props): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { finishedCount, isFinishedExpanded, canReorder, isReordering, onAddAppointment } = props;
  if (finishedCount === 0 && !canReorder && !onAddAppointment) {
    return null;
  }
  const addButton = onAddAppointment && {
    icon: faPlus,
    label: t('round.newAppointment'),
    onPress: onAddAppointment,
  };
  return (
    <View style={styles.toolbar}>
      <View style={[styles.start, { flexBasis: MIN_START_WIDTH * fontScale }]}>
        {isReordering && (
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {t('round.reorder.hint')}
          </AppText>
        )}
        {!isReordering && finishedCount > 0 && (
          <Touchable
            aria-expanded={isFinishedExpanded}
            onPress={props.onToggleFinished}
            style={styles.toggle}
          >
            <IconText
              icon={isFinishedExpanded ? faChevronDown : faChevronRight}
              text={t('round.finishedVisits', { count: finishedCount })}
              variant="captionStrong"
              color="textMuted"
            />
          </Touchable>
        )}
      </View>
      {canReorder && (
        <Button
          variant="text"
          icon={isReordering ? faCheck : faSort}
          label={t(isReordering ? 'common.done' : 'round.reorder.start')}
          accessibilityLabel={isReordering ? t('round.reorder.finish') : undefined}
          onPress={props.onToggleReordering}
        />
      )}
      {addButton && !canReorder && <Button variant="text" {...addButton} />}
      {addButton && canReorder && !isReordering && <IconButton {...addButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets already leave space above and below the text.
  toolbar: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginVertical: -spacing.sm,
  },
  start: { flexGrow: 1, paddingLeft: spacing.xs },
  hint: { paddingVertical: spacing.sm },
  toggle: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
