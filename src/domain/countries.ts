// The package's main entry point registers every locale; `index` registers none.
import countries from 'i18n-iso-countries/index';
import englishLocale from 'i18n-iso-countries/langs/en.json';
import italianLocale from 'i18n-iso-countries/langs/it.json';
import type { Language } from './languages';

type CountryNames = Record<string, Record<Language, string> | undefined>;

countries.registerLocale(englishLocale);
countries.registerLocale(italianLocale);

/** Codes of ICAO 9303 that ISO 3166 does not define. */
const ICAO_NAMES: CountryNames = {
  EUE: { en: 'European Union', it: 'Unione europea' },
  GBD: { en: 'British Overseas Territories', it: 'Territori britannici d’oltremare' },
  GBN: { en: 'British National (Overseas)', it: 'Nazionalità britannica (oltremare)' },
  GBO: { en: 'British Overseas citizen', it: 'Cittadinanza britannica d’oltremare' },
  GBP: { en: 'British protected person', it: 'Persona sotto protezione britannica' },
  GBS: { en: 'British subject', it: 'Suddito britannico' },
  RKS: { en: 'Kosovo', it: 'Kosovo' },
  UNA: { en: 'United Nations agency', it: 'Agenzia delle Nazioni Unite' },
  UNK: { en: 'Kosovo (UN document)', it: 'Kosovo (documento ONU)' },
  UNO: { en: 'United Nations', it: 'Nazioni Unite' },
  XOM: { en: 'Order of Malta', it: 'Ordine di Malta' },
  XXA: { en: 'Stateless', it: 'Apolide' },
  XXB: { en: 'Refugee (1951 Convention)', it: 'Rifugiato (Convenzione del 1951)' },
  XXC: { en: 'Refugee (other)', it: 'Rifugiato (altro)' },
  XXX: { en: 'Unspecified nationality', it: 'Cittadinanza non specificata' },
};

/** Everyday names of the countries whose library name is the formal one. */
const SHORT_NAMES: CountryNames = {
  CHN: { en: 'China', it: 'Cina' },
  FSM: { en: 'Micronesia', it: 'Micronesia' },
  GMB: { en: 'Gambia', it: 'Gambia' },
  IRN: { en: 'Iran', it: 'Iran' },
  LAO: { en: 'Laos', it: 'Laos' },
  MDA: { en: 'Moldova', it: 'Moldavia' },
  MKD: { en: 'North Macedonia', it: 'Macedonia del Nord' },
  PSE: { en: 'Palestine', it: 'Palestina' },
  RUS: { en: 'Russia', it: 'Russia' },
  SYR: { en: 'Syria', it: 'Siria' },
  TWN: { en: 'Taiwan', it: 'Taiwan' },
  TZA: { en: 'Tanzania', it: 'Tanzania' },
  USA: { en: 'United States', it: 'Stati Uniti' },
  VAT: { en: 'Vatican City', it: 'Città del Vaticano' },
};

/** Second codes of one country, mapped to the code that the app stores. */
const CODE_ALIASES: Record<string, string | undefined> = { D: 'DEU', XKK: 'RKS', XXK: 'RKS' };

/** One code for each country: ISO 3166 alpha-3, and ICAO's own codes. */
export const COUNTRY_CODES: string[] = [
  ...Object.keys(countries.getAlpha3Codes()).filter(code => !CODE_ALIASES[code]),
  ...Object.keys(ICAO_NAMES),
];

/** Returns the member of `COUNTRY_CODES` that `text` denotes, or null. */
export function parseCountryCode(text: string): string | null {
  const code = CODE_ALIASES[text] ?? text;
  return COUNTRY_CODES.includes(code) ? code : null;
}

/** Returns `code` itself when it is unknown. */
export function getCountryName(code: string, language: Language): string {
  const knownCode = parseCountryCode(code);
  if (!knownCode) {
    return code;
  }
  const names = ICAO_NAMES[knownCode] ?? SHORT_NAMES[knownCode];
  return names?.[language] ?? countries.getName(knownCode, language) ?? code;
}
