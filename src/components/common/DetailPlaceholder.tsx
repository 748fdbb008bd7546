import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import type { ReactNode } from 'react';
import { BackHeader } from './BackHeader';
import { Screen } from './Screen';
import { EmptyState } from './StateViews';

interface Props {
  title?: string;
  /** Asks the user to choose from the list. It is hidden while `isListEmpty` is true. */
  prompt: string;
  isListEmpty?: boolean;
}

/** The detail pane of a `TwoPaneLayout` without a selection. */
export function DetailPlaceholder({ title, prompt, isListEmpty = false }: Props): ReactNode {
  return (
    <Screen header={<BackHeader title={title} />}>
      {!isListEmpty && <EmptyState icon={faHandPointer} title={prompt} />}
    </Screen>
  );
}
