/** Lowers the case and drops accents and punctuation, so that `coeur` matches "Cœur". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/ß/g, 'ss')
    .replace(/[^\p{L}\p{N}\s]|ʼ/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the terms that a matching text contains, in any order. */
export function getSearchTerms(query: string): string[] {
  return query.split(/[\s-]/).map(normalizeSearchText).filter(Boolean);
}
