import { currencyChoices } from '@storage/rules';

// An ISO 4217 code starts with its country's. These countries use another's, or have several.
const USED_BY = {
  AUD: 'CC CX KI NF NR TV',
  CHF: 'LI',
  DKK: 'FO GL',
  EUR: `AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI
    SK SM TF VA XK YT`,
  GBP: 'GG GS IM JE',
  ILS: 'PS',
  MAD: 'EH',
  NOK: 'SJ',
  NZD: 'CK NU PN TK',
  USD: 'AS BQ EC FM GU MH MP PA PR PW SV TC TL VG VI',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
  CUP: 'CU',
  VES: 'VE',
  ZWG: 'ZW',
};

const CURRENCY_BY_COUNTRY = new Map([
  ...currencyChoices().map(({ code }) => [code.slice(0, 2), code]),
  ...Object.entries(USED_BY).flatMap(([code, countries]) =>
    countries.split(/\s+/).map((country) => [country, code]),
  ),
]);

export const currencyOf = (country) => CURRENCY_BY_COUNTRY.get(country) ?? null;
