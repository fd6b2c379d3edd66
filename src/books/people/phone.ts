import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/es6';
import { ValidationError } from '../errors';
import { regionsUsing } from '../numbers/currency';

// The numbering plans of every country are large, so import this file only when a number is saved.

/** Where a number with no country code may be from. */
export interface Whereabouts {
  currency: string;
  /** The device's. A cheap phone is often set to a country that it has never been in. */
  region: string | null;
}

function parsed(typed: string, { currency, region }: Whereabouts): PhoneNumber[] {
  const international = typed.replace(/^00(?=[1-9])/, '+');
  const readings = [undefined, ...regionsUsing(currency).filter((code) => isSupportedCountry(code))].flatMap(
    (country) => {
      const number = parsePhoneNumberFromString(international, { defaultCountry: country, extract: false });
      return number?.isPossible() && !number.ext ? [{ number, isHome: country === region }] : [];
    },
  );
  const valid = readings.filter(({ number }) => number.isValid());
  // New ranges of numbers are opened faster than an offline app learns of them, so the right length is enough.
  const likely = valid.length > 0 ? valid : readings;
  const home = likely.filter(({ isHome }) => isHome);
  return (home.length > 0 ? home : likely).map(({ number }) => number);
}

/** A typed number as it is kept: with its country code, unless it could be from several countries. */
export function readPhone(typed: string, where: Whereabouts): string {
  const text = typed.trim();
  if (text === '') return '';
  const [number, ...others] = parsed(text, where);
  if (!number) throw new ValidationError('notAPhone', 'phone');
  return others.every((other) => other.number === number.number) ? number.formatInternational() : text;
}
