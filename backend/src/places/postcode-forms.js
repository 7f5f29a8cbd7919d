// What a postcode's form says of its country and region, with no postcode file at hand.
// Patterns match the address's words: lower case, with one space for any punctuation.
import { BRITISH_AREA_LETTERS, isInBritishArea } from './british-postcode-areas';

const OUTWARD = `(?:${BRITISH_AREA_LETTERS.join('|')})\\d[a-z\\d]?`;
const CANADIAN_AREA = '[abceghj-nprstvxy]\\d[a-z]';

// The first group is the shorter code that a postcode file may hold instead.
const form = (pattern, countries, isUnmistakable = false) => ({
  pattern: new RegExp(`^${pattern}$`),
  countries: countries.split(' '),
  isUnmistakable,
});

const FORMS = [
  // "B2 1st" may be a flat and its floor, so only the town beside it makes it a postcode.
  form(`(${OUTWARD}) ?(?!1st|2nd|3rd|\\dth)\\d[a-z]{2}`, 'GB', true),
  form(`(${OUTWARD})(?: ?\\d[a-z]{2})?`, 'GB'),
  form(`(${CANADIAN_AREA}) ?\\d[a-z]\\d`, 'CA', true),
  form(CANADIAN_AREA, 'CA'),
  form('([acdefhknprtv-y]\\d[\\dw]) ?[acdefhknprtv-y][\\dacdefhknprtv-y]{3}', 'IE', true),
  form('(\\d{4}) ?[a-z]{2}', 'NL'),
  form('\\d{4}', 'AR AT AU BD BE BG CH CY DK HU LU LV NL NO NZ PH PT SI TN VE ZA'),
  form('\\d{5}', 'BR CU DE DZ EE ES FI FR HR ID IT KR LT MA MX MY PK PL RS SA TH TR UA US'),
  form('\\d{3} ?\\d{2}', 'CZ GR SE SK'),
  form('\\d{2} \\d{3}', 'PL'),
  form('\\d{3} ?\\d{3}', 'BY CN CO IN NG RO RU SG'),
  form('\\d{3} ?\\d{4}', 'CL IL JP'),
  form('\\d{4} ?\\d{3}', 'PT'),
  form('\\d{5} ?\\d{3}', 'BR'),
  form('(\\d{5}) \\d{4}', 'US'),
];

const COUNTRIES_WITH_A_FORM = new Set(FORMS.flatMap(({ countries }) => countries));

/** Here a number before a name is a house number. Elsewhere it is the town's postcode. */
export const POSTCODE_FOLLOWS_TOWN = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'ZA', 'IN'];

// How each region's postcodes start, by GeoNames' code for the region.
const STARTS = {
  US: `AK:99 AL:3[56] AR:7[12] AZ:8[56] CA:9[0-6] CO:8[01] CT:06 DC:20 DE:19 FL:3[2-4] GA:3[019]
    HI:96 IA:5[0-2] ID:83 IL:6[0-2] IN:4[67] KS:6[67] KY:4[0-2] LA:7[01] MA:0[12] MD:2[01] ME:0[34]
    MI:4[89] MN:5[56] MO:6[3-5] MS:3[89] MT:59 NC:2[78] ND:58 NE:6[89] NH:03 NJ:0[78] NM:8[78]
    NV:8[89] NY:1[0-4] OH:4[3-5] OK:7[34] OR:97 PA:1[5-9] RI:02 SC:29 SD:57 TN:3[78] TX:7[35-9]|88
    UT:84 VA:2[02-4] VT:05 WA:9[89] WI:5[34] WV:2[4-6] WY:8[23]`,
  CA: '01:t 02:v 03:r 04:e 05:a 07:b 08:[klmnp] 09:c 10:[ghj] 11:s 12:y 13:x 14:x',
  AU: '01:[02] 02:[12] 03:0 04:[49] 05:5 06:7 07:[38] 08:6',
};
const START_BY_REGION = new Map(
  Object.entries(STARTS).flatMap(([country, entries]) =>
    entries
      .split(/\s+/)
      .map((entry) => entry.split(':'))
      .map(([region, start]) => [`${country}.${region}`, new RegExp(`^(${start})`)]),
  ),
);

/** The readings of `text` as a postcode: { text, codes, countries, isUnmistakable }. */
export const readPostcode = (text) =>
  FORMS.flatMap(({ pattern, ...traits }) => {
    const codes = pattern.exec(text)?.map((code) => code.replace(' ', ''));
    return codes ? { text, codes, ...traits } : [];
  });

export const fitsCountry = ({ text, countries }, { country }) =>
  countries.includes(country) || (!COUNTRIES_WITH_A_FORM.has(country) && /^\d/.test(text));

/** Takes a postcode that fits the town's country. */
export function fitsRegion({ text }, town) {
  if (town.country === 'GB') return isInBritishArea(text, town);
  return START_BY_REGION.get(`${town.country}.${town.region}`)?.test(text) ?? true;
}
