import data from './currencies.generated.json';

const digits: Record<string, number> = data.digits;
const regions: Record<string, string> = data.regions;

/** The ISO 4217 currencies in use, from Unicode CLDR. */
export const CURRENCIES: readonly string[] = Object.keys(digits);

/** The decimals that worked-out amounts are rounded to. */
export function currencyDigits(currency: string): number {
  return digits[currency] ?? 2;
}

/** The decimals that a typed or imported amount may have. */
export function typedDigits(everydayDigits: number): number {
  return Math.max(2, everydayDigits);
}

export function currencyOfRegion(region: string | null | undefined): string | undefined {
  return region ? regions[region] : undefined;
}

export function regionsUsing(currency: string): string[] {
  return Object.keys(regions).filter((region) => regions[region] === currency);
}
