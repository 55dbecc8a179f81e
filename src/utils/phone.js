import { getLocales } from 'expo-localization';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

const FALLBACK_REGION = 'US';

/** Converts a national or international number to E.164, or returns null when it is not valid. */
export function parsePhone(text, region) {
  const phoneNumber = parsePhoneNumberFromString(text, region);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhone(e164) {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** Splits an E.164 number into the values of a phone field. */
export function splitPhone(e164) {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber?.country) return { region: getDeviceRegion(), nationalNumber: e164 };
  return { region: phoneNumber.country, nationalNumber: phoneNumber.formatNational() };
}

function getDeviceRegion() {
  const [{ regionCode }] = getLocales();
  return regionCode && isSupportedCountry(regionCode) ? regionCode : FALLBACK_REGION;
}
