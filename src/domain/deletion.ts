export type DeletionErrorCode = 'not_author' | 'already_exported';

/** Returns why a note, document or photo may not be deleted, or null when it may. */
export function getDeletionError(
  item: { authorId: string | null; exportState: string },
  practitionerId: string,
): DeletionErrorCode | null {
  if (item.authorId !== practitionerId) {
    return 'not_author';
  }
  return item.exportState === 'exported' ? 'already_exported' : null;
}
