import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { AuthoredNote } from '../../store/queries/visitQueries';
import { formatColleagueName } from '../visits/names';

/** Returns the author and time of `note`: "Léa, yesterday 19:20". */
export function useNoteByline(note: AuthoredNote): string {
  const { formatRelativeDateTime } = useFormatters();
  return `${capitalize(formatColleagueName(note.authorName))}, ${formatRelativeDateTime(note.createdAt)}`;
}
