// A British postcode's letters name its area, which tells towns of one name apart without any file.
import { distanceKm } from '@storage/rules';

// How far an area reaches, in km → its letters and a point near its middle.
const AREAS = {
  25: `e 51.55 0, ec 51.5 -0.1, n 51.6 -0.1, nw 51.55 -0.2, se 51.45 0, sw 51.45 -0.2, w 51.5 -0.2,
    wc 51.5 -0.1`,
  70: `al 51.8 -0.3, b 52.5 -1.9, ba 51.2 -2.5, bb 53.8 -2.4, bd 53.9 -2, bh 50.8 -1.9, bl 53.6 -2.4,
    bn 50.8 -0.1, br 51.4 0, bs 51.4 -2.7, cb 52.2 0.2, cf 51.6 -3.3, ch 53.2 -3, cm 51.8 0.4,
    co 51.9 0.9, cr 51.3 -0.1, ct 51.2 1.2, cv 52.3 -1.5, cw 53.1 -2.4, da 51.4 0.2, dd 56.6 -2.8,
    de 53 -1.6, dh 54.8 -1.6, dl 54.5 -1.7, dn 53.6 -0.7, dt 50.8 -2.5, dy 52.4 -2.2, en 51.7 -0.1,
    eh 55.9 -3.2, fk 56.2 -4.1, fy 53.8 -3, gl 51.8 -2.2, gu 51.2 -0.7, ha 51.6 -0.3, hd 53.6 -1.8,
    hg 54.1 -1.6, hp 51.7 -0.7, hr 52.1 -2.8, hu 53.8 -0.3, hx 53.7 -1.9, ig 51.6 0.1, ip 52.3 1.1,
    kt 51.3 -0.4, ky 56.2 -3.1, l 53.5 -2.9, la 54.2 -2.9, ld 52.2 -3.3, le 52.6 -1.1,
    ln 53.2 -0.2, ls 53.8 -1.5, lu 51.9 -0.5, m 53.5 -2.3, me 51.3 0.6, mk 52.1 -0.6, ng 53 -0.9,
    nn 52.3 -0.9, np 51.7 -3, nr 52.7 1.3, ol 53.6 -2.1, ox 51.8 -1.3, po 50.8 -1.1, pr 53.7 -2.8,
    rg 51.4 -1.1, rh 51.1 -0.2, rm 51.5 0.2, s 53.4 -1.4, sg 52 -0.1, sk 53.3 -2, sl 51.5 -0.7,
    sm 51.4 -0.2, sn 51.5 -1.9, so 51 -1.4, sp 51.1 -1.8, sr 54.9 -1.4, ss 51.6 0.6, st 52.9 -2.1,
    ta 51 -3.1, tf 52.7 -2.5, tn 51.1 0.5, tq 50.4 -3.7, ts 54.6 -1.2, tw 51.4 -0.4, ub 51.5 -0.4,
    wa 53.4 -2.6, wd 51.7 -0.4, wf 53.7 -1.5, wn 53.5 -2.6, wr 52.2 -2.2, ws 52.7 -1.9,
    wv 52.6 -2.2, g 55.9 -4.4, ml 55.7 -3.8`,
  130: `ab 57.3 -2.6, bt 54.6 -6.7, ca 54.7 -3, dg 55 -4, ex 50.8 -3.8, ka 55.5 -4.7, ll 53 -3.8,
    ne 55.2 -1.9, pe 52.7 0.1, pl 50.5 -4.4, sa 51.9 -4.4, sy 52.6 -3.3, td 55.6 -2.5,
    tr 50.1 -5.4, yo 54.1 -0.7`,
  200: 'hs 57.7 -7, iv 57.7 -4.9, kw 58.7 -3.3, pa 56.1 -5.5, ph 56.8 -4.5, ze 60.3 -1.3',
};

const AREA_BY_LETTERS = new Map(
  Object.entries(AREAS).flatMap(([reachKm, rows]) =>
    rows
      .split(/,\s+/)
      .map((row) => row.split(' '))
      .map(([letters, lat, lon]) => [
        letters,
        { lat: Number(lat), lon: Number(lon), reachKm: Number(reachKm) },
      ]),
  ),
);

export const BRITISH_AREA_LETTERS = [...AREA_BY_LETTERS.keys()];

export function isInBritishArea(postcode, point) {
  const area = AREA_BY_LETTERS.get(/^[a-z]*/.exec(postcode)[0]);
  return distanceKm(area, point) <= area.reachKm;
}
