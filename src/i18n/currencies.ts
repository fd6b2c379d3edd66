import names from './currencyNames.generated.json';
import signs from './currencySigns.generated.json';
import spoken from './spokenCurrencies.generated.json';
import { capitalised } from './translator';

type ByCode<Value> = Partial<Record<string, Value>>;

const NAMES: ByCode<ByCode<string>> = names;
const SPOKEN: ByCode<ByCode<string[]>> = spoken;
const SIGNS: ByCode<string> = signs;

export function currencyName(code: string, language: string): string {
  return capitalised((NAMES[language] ?? NAMES.en)?.[code] ?? code);
}

/** All that someone may type to find a currency: its code, its signs, and its name for one or many, in English too. */
export function currencyWords(code: string, language: string): string {
  const said = [language, 'en'].flatMap((each) => SPOKEN[each]?.[code] ?? []);
  const sign = SIGNS[code] ?? '';
  return [code, sign, sign.replace(/[^\S ]/g, ''), currencyName(code, language), ...said].join(' ');
}
