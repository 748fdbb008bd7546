import type { TFunction } from 'i18next';
import type { ImportProblem } from '../../services/api/connectorApi';

/** Returns "Planning, row 12", "Patient/7", or an empty string for a problem of the whole file. */
export function formatProblemSource(t: TFunction, problem: ImportProblem): string {
  const { sheet, rowNumber, resource } = problem;
  if (rowNumber === null) {
    return resource ?? '';
  }
  return sheet === null
    ? t('importProblems.row', { rowNumber })
    : t('importProblems.sheetRow', { sheet, rowNumber });
}

export function formatProblemCause(t: TFunction, { code, field, value }: ImportProblem): string {
  return t(`importProblems.causes.${code}`, {
    field: t(`importProblems.fields.${field ?? 'other'}`),
    value: value ?? '',
  });
}
