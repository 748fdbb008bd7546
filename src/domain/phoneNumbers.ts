import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `input` in E.164, or null if it is invalid. `region` applies to national numbers. */
export function parsePhoneNumber(input: string, region: string): string | null {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(input.trim(), { defaultCountry, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number as it is dialled from `region`. */
export function formatPhoneNumber(e164Number: string, region: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) {
    return e164Number;
  }
  return phoneNumber.country === region
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
