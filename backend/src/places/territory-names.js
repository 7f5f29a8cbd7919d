// What addresses call countries and regions, beyond the names in the bundled data.

export const OTHER_COUNTRY_NAMES = {
  US: ['USA', 'United States of America'],
  GB: ['UK', 'Great Britain'],
  NL: ['The Netherlands', 'Holland'],
  CZ: ['Czech Republic'],
  TR: ['Turkey'],
  AE: ['UAE'],
};

// The data names regions in English. Germany has many towns of one name, told apart in German.
export const OTHER_REGION_NAMES = {
  Bavaria: ['Bayern'],
  Hesse: ['Hessen'],
  'Lower Saxony': ['Niedersachsen'],
  'North Rhine-Westphalia': ['Nordrhein-Westfalen', 'NRW'],
  Saxony: ['Sachsen'],
  'Saxony-Anhalt': ['Sachsen-Anhalt'],
  Thuringia: ['Thüringen'],
};

// Where GeoNames numbers the regions. Italy's are those of each region's provinces.
const ABBREVIATED = {
  AU: '01 ACT, 02 NSW, 03 NT, 04 QLD, 05 SA, 06 TAS, 07 VIC, 08 WA',
  BR: `01 AC, 02 AL, 03 AP, 04 AM, 05 BA, 06 CE, 07 DF, 08 ES, 11 MS, 13 MA, 14 MT, 15 MG, 16 PA,
    17 PB, 18 PR, 20 PI, 21 RJ, 22 RN, 23 RS, 24 RO, 25 RR, 26 SC, 27 SP, 28 SE, 29 GO, 30 PE, 31 TO`,
  CA: '01 AB, 02 BC, 03 MB, 04 NB, 05 NL, 07 NS, 08 ON, 09 PE, 10 QC, 11 SK, 12 YT, 13 NT, 14 NU',
  IN: '05 CH, 07 DL, 16 MH, 19 KA, 25 TN, 33 GA, 34 BR',
  IT: `01 AQ CH PE TE, 02 MT PZ, 03 CS CZ KR RC VV, 04 AV BN CE NA SA, 05 BO FC FE MO PC PR RA RE RN,
    06 GO PN TS UD, 07 FR LT RI RM VT, 08 GE IM SP SV, 09 BG BS CO CR LC LO MB MI MN PV SO VA,
    10 AN AP FM MC PU, 11 CB IS, 12 AL AT BI CN NO TO VB VC, 13 BA BR BT FG LE TA, 14 CA NU OR SS SU,
    15 AG CL CT EN ME PA RG SR TP, 16 AR FI GR LI LU MS PI PO PT SI, 17 BZ TN, 18 PG TR, 19 AO,
    20 BL PD RO TV VE VI VR`,
  MX: '02 BC, 19 NL',
};

const rowsOf = (text) => text.split(/,\s+/).map((row) => row.split(' '));

/** 'CA.08' → ['ON'] */
export const ABBREVIATIONS = new Map(
  Object.entries(ABBREVIATED).flatMap(([country, text]) =>
    rowsOf(text).map(([region, ...codes]) => [`${country}.${region}`, codes]),
  ),
);

// British addresses name a county, which the town data lacks. Each has a point near its middle.
const COUNTIES = `Bedfordshire 52.1 -0.4, Berkshire 51.4 -1, Buckinghamshire 51.8 -0.8,
  Cambridgeshire 52.4 0, Cheshire 53.2 -2.6, Cornwall 50.4 -4.9, County-Durham 54.7 -1.8,
  Cumbria 54.6 -2.9, Derbyshire 53.1 -1.6, Devon 50.7 -3.8, Dorset 50.8 -2.3, East-Sussex 50.9 0.3,
  Essex 51.8 0.6, Gloucestershire 51.8 -2.2, Hampshire 51 -1.3, Herefordshire 52.1 -2.8,
  Hertfordshire 51.8 -0.2, Kent 51.2 0.7, Lancashire 53.8 -2.6, Leicestershire 52.7 -1.1,
  Lincolnshire 53.1 -0.2, Merseyside 53.4 -3, Middlesex 51.5 -0.3, Norfolk 52.7 1,
  North-Yorkshire 54.2 -1.4, Northamptonshire 52.3 -0.8, Northumberland 55.2 -2,
  Nottinghamshire 53.1 -1, Oxfordshire 51.8 -1.3, Shropshire 52.6 -2.7, Somerset 51.1 -3,
  South-Yorkshire 53.5 -1.3, Staffordshire 52.8 -2, Suffolk 52.2 1, Surrey 51.3 -0.4,
  Warwickshire 52.3 -1.6, West-Midlands 52.5 -1.9, West-Sussex 50.9 -0.5, West-Yorkshire 53.8 -1.7,
  Wiltshire 51.3 -1.9, Worcestershire 52.2 -2.2, East-Yorkshire 53.9 -0.6, Isle-of-Wight 50.7 -1.3,
  Sussex 50.9 -0.1, Tyne-and-Wear 55 -1.5, Yorkshire 54 -1.3, Fife 56.2 -3.1, Gwent 51.7 -3,
  Gwynedd 52.9 -4, Pembrokeshire 51.8 -4.9, Powys 52.3 -3.4, County-Down 54.4 -5.9`;

export const COUNTY_REACH_KM = 70;
export const BRITISH_COUNTIES = rowsOf(COUNTIES).map(([name, lat, lon]) => ({
  name,
  lat: Number(lat),
  lon: Number(lon),
}));
