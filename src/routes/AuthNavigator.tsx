import type { ReactNode } from 'react';

/** The screens of a user who is not yet an active member of a practice. */
export function AuthNavigator(): ReactNode {
  return null;
}
