import type { ReactNode } from 'react';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Notice } from '../common';

/** Explains `error`, and renders nothing without one. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
