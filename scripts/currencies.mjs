// Writes the bundled currency data from Unicode CLDR. Run it after adding a language or updating CLDR.
import { readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { fractions, region } = require('cldr-core/supplemental/currencyData.json').supplemental.currencyData;

const inUse = (history) =>
  history
    .flatMap(Object.entries)
    .filter(([, use]) => !use._to && use._tender !== 'false')
    .map(([code]) => code);

const byRegion = Object.entries(region)
  .map(([country, history]) => [country, inUse(history)])
  .filter(([, codes]) => codes.length > 0);
const codes = [...new Set(byRegion.flatMap(([, used]) => used))].sort();
const languages = readdirSync('src/i18n').flatMap((file) => /^([a-z]{2,3})\.json$/.exec(file)?.[1] ?? []);

function namesIn(language, nameOf) {
  const { currencies } = require(`cldr-numbers-full/main/${language}/currencies.json`).main[language].numbers;
  return Object.fromEntries(codes.map((code) => [code, nameOf(currencies[code] ?? { displayName: code })]));
}

const write = (file, data) => writeFileSync(file, `${JSON.stringify(data, null, 1)}\n`);
write('src/books/numbers/currencies.generated.json', {
  digits: Object.fromEntries(
    codes.map((code) => [code, Number((fractions[code] ?? fractions.DEFAULT)._digits)]),
  ),
  regions: Object.fromEntries(byRegion.map(([country, used]) => [country, used[0]])),
});
const inEachLanguage = (nameOf) =>
  Object.fromEntries(languages.map((language) => [language, namesIn(language, nameOf)]));
write(
  'src/i18n/currencyNames.generated.json',
  inEachLanguage(({ displayName }) => displayName),
);
write(
  'src/i18n/spokenCurrencies.generated.json',
  inEachLanguage((names) =>
    ['one', 'other'].map((count) =>
      (names[`displayName-count-${count}`] ?? names.displayName).replace(/\s*\(.*\)/, ''),
    ),
  ),
);

// What people at home write for each currency, such as Ksh: its signs in every locale of the countries that use it.
const locales = require('cldr-core/availableLocales.json').availableLocales.full;
const { likelySubtags } = require('cldr-core/supplemental/likelySubtags.json').supplemental;
const countryOf = (locale) => /-([A-Z]{2})$/.exec(likelySubtags[locale] ?? locale)?.[1];
function signsOf(code) {
  const countries = byRegion.flatMap(([country, used]) => (used.includes(code) ? country : []));
  const signs = [...languages, ...locales.filter((locale) => countries.includes(countryOf(locale)))].flatMap(
    (locale) => {
      const { currencies } = require(`cldr-numbers-full/main/${locale}/currencies.json`).main[locale].numbers;
      return [currencies[code]?.symbol, currencies[code]?.['symbol-alt-narrow']];
    },
  );
  const typeable = signs.filter(
    (sign) => sign && sign !== code && /^[\p{Script=Latin}\p{Sc}\s./]+$/u.test(sign),
  );
  return [...new Set(typeable)].join(' ');
}
write(
  'src/i18n/currencySigns.generated.json',
  Object.fromEntries(codes.map((code) => [code, signsOf(code)]).filter(([, signs]) => signs !== '')),
);
