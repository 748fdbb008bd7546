import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/common';

interface Props<Target> {
  label: string;
  previous: { label: string; target: Target | undefined };
  next: { label: string; target: Target | undefined };
  onSelect(target: Target): void;
}

/** A label between two arrows. An arrow without a target is disabled. */
export function Pager<Target>({ label, previous, next, onSelect }: Props<Target>): ReactNode {
  const [previousButton, nextButton] = [previous, next].map(arrow => (
    <IconButton
      icon={arrow === previous ? faChevronLeft : faChevronRight}
      label={arrow.label}
      iconSize={16}
      isDisabled={arrow.target === undefined}
      onPress={() => arrow.target !== undefined && onSelect(arrow.target)}
    />
  ));
  return (
    <View style={styles.pager}>
      {previousButton}
      <AppText aria-live="polite" variant="bodyStrong" isCentered style={styles.label}>
        {label}
      </AppText>
      {nextButton}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', flexDirection: 'row' },
  label: { flex: 1 },
});
