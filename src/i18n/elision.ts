// "Yves" starts with a vowel sound and "Yasmine" does not.
const VOWEL_SOUND_PATTERN = /^([aàâeéèêëhiîïoôœu]|y[^aeéiou])/i;

/** Puts the French preposition "de" before `text`: "de Léa", but "d’Odette". */
export function prependDe(text: string): string {
  return VOWEL_SOUND_PATTERN.test(text) ? `d’${text}` : `de ${text}`;
}
