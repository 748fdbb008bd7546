/** Where a practice can be. The territory sets its time zone and how phone numbers are read. */
export const TERRITORIES = [
  { phoneRegion: 'FR', timeZone: 'Europe/Paris', postcodePrefix: '' },
  { phoneRegion: 'GP', timeZone: 'America/Guadeloupe', postcodePrefix: '971' },
  { phoneRegion: 'MQ', timeZone: 'America/Martinique', postcodePrefix: '972' },
  { phoneRegion: 'GF', timeZone: 'America/Cayenne', postcodePrefix: '973' },
  { phoneRegion: 'RE', timeZone: 'Indian/Reunion', postcodePrefix: '974' },
  { phoneRegion: 'YT', timeZone: 'Indian/Mayotte', postcodePrefix: '976' },
  { phoneRegion: 'PM', timeZone: 'America/Miquelon', postcodePrefix: '975' },
  { phoneRegion: 'BL', timeZone: 'America/St_Barthelemy', postcodePrefix: '97133' },
  { phoneRegion: 'MF', timeZone: 'America/Marigot', postcodePrefix: '97150' },
  { phoneRegion: 'PF', timeZone: 'Pacific/Tahiti', postcodePrefix: '987' },
  { phoneRegion: 'NC', timeZone: 'Pacific/Noumea', postcodePrefix: '988' },
] as const;

export type Territory = (typeof TERRITORIES)[number];

/** Returns the territory whose prefix is the longest match of `postcode`. */
export function getPostcodeTerritory(postcode: string): Territory {
  return TERRITORIES.filter(({ postcodePrefix }) => postcode.startsWith(postcodePrefix)).reduce(
    (best, other) => (other.postcodePrefix.length > best.postcodePrefix.length ? other : best),
  );
}
