import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { distanceKm } from '@storage/rules';
import { PostcodeTable } from '../../src/places/postcode-table';
import { makeHost, publishListing, signUp } from '../support/actors';
import { startServer } from '../support/server';

let server;
let user;

const geocode = (q, near) => user.get('/geocode').query({ q, ...near });
const locate = (ip) => user.get('/geocode/network').set('X-Forwarded-For', ip);

describe('with the bundled data', () => {
  beforeAll(async () => {
    server = await startServer();
    user = await signUp(server);
  });
  afterAll(() => server.stop());

  test('a full address gives its town, and says that it is only the town', async () => {
    const { body } = await geocode('Torstraße 1, 10119 Berlin, Deutschland').expect(200);
    expect(body).toMatchObject({ address: 'Berlin, Germany', precision: 'town' });
    expect(distanceKm(body, { lat: 52.52, lon: 13.405 })).toBeLessThan(2);
  });

  test.each([
    ['  SAO PAULO ', /^São Paulo, Brazil/],
    ['Av. Paulista, 1578 - Bela Vista, São Paulo - SP, Brasil', /^São Paulo, Brazil/],
    ['lodz', /^Łódź/],
    ['koeln', /^Köln/],
    ['Marienplatz 1, 80331 München', /^Munich/],
    ['Roma', /^Rome, .*Italy/],
    ['Frankfurt', /^Frankfurt am Main/],
    ['saint louis', /^St\. Louis, Missouri/],
    ['Paris', /^Paris, .*France/],
    ['paris texas', /^Paris, Texas/],
    ['Paris, USA', /^Paris, Texas/],
    ['London, ON', /^London, Ontario/],
    ['Cordoba, España', /^Córdoba, .*Spain/],
    ['Perth, Scotland', /^Perth, Scotland/],
    ['123 Main St, Springfield IL 62701', /^Springfield, Illinois/],
    ['Rochester, New York', /^Rochester, New York/],
    ['350 5th Ave, New York, NY 10118', /^New York City/],
    ['1600 Pennsylvania Avenue NW, Washington, DC 20500', /^Washington, D\.C\./],
    ['10 downing street london', /^London, England/],
    ['London Road, Oxford', /^Oxford, England/],
    ['5 Rue de Paris Lyon', /^Lyon/],
    ['USA, Paris', /^Paris, Texas/],
    ['texas paris', /^Paris, Texas/],
    ['5 Virginia Road, Vienna', /^Vienna, Austria/],
    ['Münster, Hessen', /^Münster, Hesse/],
    ['San Sebastian', /^Donostia/],
    ['東京都千代田区千代田1-1', /^Tokyo/],
    ['京都市中京区', /^Kyoto/],
    ['서울특별시 중구', /^Seoul/],
    ['Saigon', /^Ho Chi Minh City, Vietnam/],
    ['1012 LG Amsterdam, Nederland', /^Amsterdam/],
    ['Via del Corso 1, 00186 Roma RM, Italy', /^Rome, .*Italy/],
    ['Via Garibaldi 3, 43121 Parma PR', /^Parma, .*Italy/],
    ['Nørrebrogade 1, 2200 København N, Denmark', /^Copenhagen/],
    ['Calle Real 5, 24400 Ponferrada, León', /^Ponferrada/],
    ['Calle Ancha 2, 29601 Marbella, Málaga, Spain', /^Marbella/],
    ['Gran Vía 3, Granada', /^Granada, .*Spain/],
    ['1 rue Voltaire, 38000 Grenoble Cedex 1', /^Grenoble/],
    ['Apt 4, 1200 Lincoln Ave Denver', /^Denver, Colorado/],
    ['Hauptstr. 1, 01099 Neustadt, Dresden, Germany', /^Dresden/],
    ['Unit 2, 1500 Santa Clara, San Jose', /^San Jose, California/],
    ['89 Parsons Blvd, Jamaica 11432', /^Jamaica, New York/],
    ['15230 Frankfurt an der Oder', /^Frankfurt \(Oder\)/],
    ['Offenbach am Main', /^Offenbach, Hesse/],
    ['Bad Homburg', /^Bad Homburg vor der Höhe/],
    ['Am Markt 1, 23966 Wismar, Mecklenburg-Vorpommern', /^Wismar/],
    ['1 High St, Newport, Isle of Wight', /^Newport, England/],
    ['Den Bosch', /^'s-Hertogenbosch/],
    ['1 Raffles Place, Singapore 048616', /^Singapore/],
  ])('%s', async (typed, town) => {
    expect((await geocode(typed)).body.address).toMatch(town);
  });

  test.each([
    ['7 Acre Lane, Brixton, London SW2 5SG', 'district', /^Brixton, London/],
    ['7 acre lane brixton london', 'district', /^Brixton, London/],
    ['Oranienstr. 5, 10999 Berlin-Kreuzberg', 'district', /^Kreuzberg, Berlin/],
    ['Kreuzberg', 'district', /^Kreuzberg, Berlin/],
    ['5 Swan St, Richmond, Melbourne', 'district', /^Richmond, Melbourne/],
    ['Marbella, Málaga', 'town', /^Marbella/],
    ['Croydon Road, London', 'town', /^London/],
    ['5 Rue de Montrouge Paris', 'town', /^Paris/],
  ])('the most specific place wins in %s', async (typed, precision, address) => {
    const { body } = await geocode(typed);
    expect(body).toMatchObject({ precision, address: expect.stringMatching(address) });
  });

  test.each([
    ['Camden NW1 7NP', /^Camden Town, England/, 'GBP'],
    ['Newport PO30 1AA', /^Newport, England/, 'GBP'],
    ['Richmond TW9 1AA', /^Richmond, England/, 'GBP'],
    ['Perth PH1 5EJ', /^Perth, Scotland/, 'GBP'],
    ['12 High Street, Ashford, Kent', /^Ashford, England/, 'GBP'],
    ['Birmingham 35203', /^Birmingham, Alabama/, 'USD'],
    ['Portland 04101', /^Portland, Maine/, 'USD'],
    ['Richmond V6X 2A9', /^Richmond, British Columbia/, 'CAD'],
    ['Via Dante 4, Milano MI', /^Milan, Lombardy/, 'EUR'],
    ['Florianópolis - SC, 88010-400', /^Florianópolis/, 'BRL'],
  ])('a region or a postcode form decides %s', async (typed, address, currency) => {
    const { body } = await geocode(typed);
    expect(body).toMatchObject({ currency, address: expect.stringMatching(address) });
  });

  test('a large town comes with its size and its districts', async () => {
    const { body } = await geocode('Kantstraße 30, 10625 Berlin');
    expect(body).toMatchObject({ name: 'Berlin', precision: 'town', alternatives: [] });
    expect(body.radiusKm).toBeGreaterThan(17);
    expect(body.districts).toContainEqual(
      expect.objectContaining({
        address: 'Charlottenburg, Berlin, Germany',
        precision: 'district',
      }),
    );
  });

  test('of several places, one near the user wins, then one near spaces, then the largest', async () => {
    const countries = async (near) => {
      const { body } = await geocode('Valencia', near);
      return [body, ...body.alternatives]
        .slice(0, 3)
        .map(({ address }) => address.split(', ').pop());
    };
    expect((await countries()).slice(0, 2)).toEqual(['Venezuela', 'Spain']);
    await publishListing(await makeHost(server), { lat: 39.47, lon: -0.38 });
    expect((await countries()).slice(0, 2)).toEqual(['Spain', 'Venezuela']);
    const losAngeles = { lat: 34.05, lon: -118.24 };
    expect(await countries(losAngeles)).toEqual(['United States', 'Spain', 'Venezuela']);
    expect((await geocode('Valencia, Venezuela', losAngeles)).body.address).toMatch(/Venezuela/);
    expect((await geocode('Valencia', { lat: 34 }).expect(400)).body.fields).toHaveProperty('lon');
  });

  test.each(['10625', 'sw25sg'])('%s alone is told to add the town', async (typed) => {
    expect((await geocode(typed).expect(404)).body.message).toMatch(/Add the town/);
  });

  test.each([
    'Qwertyville',
    'Main Street 5, Xyzzyville',
    'Xyz, Norway',
    'Xyz, USA',
    'Xyz, Ontario',
    '5 Birch Lane, Essex, VT 05452',
    'Essex, Vermont',
    'Florence, VT 05744',
    'Paris, Germany',
    // The data has only the Clapham in Bedfordshire.
    'Clapham SW4',
    '12 London Road',
    '?!',
    'constructor',
  ])('%s is unknown, with a message', async (typed) => {
    const { body } = await geocode(typed).expect(404);
    expect(body.message).toMatch(/can't find that place/);
  });

  test.each(['', '  ', 'x'.repeat(201), 'a\0b'])('bad text %# names the field', async (typed) => {
    expect((await geocode(typed).expect(400)).body.fields).toHaveProperty('q');
  });

  // The addresses are only looked up in the bundled file.
  test.each([
    ['81.2.69.160', 'London'],
    ['::ffff:81.2.69.160', 'London'],
    ['2a00:1450:4001:81b::200e', 'Frankfurt am Main'],
  ])('a caller at %s is placed coarsely', async (ip, address) => {
    const { body } = await locate(ip).expect(200);
    expect(body).toMatchObject({ address, precision: 'network' });
    expect(distanceKm(body, (await geocode(address)).body)).toBeLessThan(20);
  });

  test.each(['127.0.0.1', '192.168.1.9', '::1', 'nonsense'])(
    'a caller at %s is not',
    async (ip) => {
      expect((await locate(ip).expect(404)).body.message).toMatch(/Type an address/);
    },
  );
});

describe('with postcode files', () => {
  const row = (country, code, name, lat, lon) =>
    [country, code, name, 'Region', '', '', '', '', '', lat, lon, 4].join('\t');
  const FILES = {
    'de.txt': [
      row('DE', '10625', 'Berlin', 52.51, 13.31),
      row('DE', '01945', 'Hermsdorf', 51.41, 13.89),
      row('DE', '01946', 'No point', '', ''),
    ],
    'others.txt': [
      row('GB', 'SW2', 'Brixton', 51.47, -0.1),
      row('GB', 'SW2', 'Tulse Hill', 51.45, -0.12),
      row('GB', 'SW2 1AA', 'Brixton', 51.461, -0.116),
      row('US', '05452', 'Essex Junction', 44.5, -73.06),
      row('US', '01945', 'Marblehead', 42.5, -70.86),
    ],
  };
  let folder;

  beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'storage-postcodes-'));
    const files = Object.keys(FILES).map((name) => path.join(folder, name));
    for (const file of files) await writeFile(file, `${FILES[path.basename(file)].join('\r\n')}\n`);
    server = await startServer({ env: { POSTCODE_FILES: files.join(',') } });
    user = await signUp(server);
  });
  afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

  test.each([
    ['10625', 52.51, 13.31],
    ['Kantstraße 30, 10625 Berlin', 52.51, 13.31],
    ['Kantstraße 30, 10625', 52.51, 13.31],
    ['sw25sg', 51.46, -0.11],
    ['7 Acre Lane, Brixton, London SW2 5SG', 51.46, -0.11],
    ['SW2 1AA', 51.461, -0.116],
    ['5 Birch Lane, Essex, VT 05452', 44.5, -73.06],
    ['01945 Hermsdorf', 51.41, 13.89],
    ['01945, USA', 42.5, -70.86],
  ])("%s is at the mean of its postcode's rows", async (typed, lat, lon) => {
    const { body } = await geocode(typed);
    expect(body).toMatchObject({ lat, lon, precision: 'postcode', alternatives: [] });
  });

  test('a code that two countries have offers both, the nearer first', async () => {
    const { body } = await geocode('01945', { lat: 42.36, lon: -71.06 });
    expect(body).toMatchObject({ currency: 'USD', alternatives: [{ currency: 'EUR' }] });
  });

  test.each([
    ['10625 Main Street, Houston, TX', /^Houston/],
    ['10625 Hamburg', /^Hamburg/],
    ['10625 Main Street', /can't find that place/],
    ['5 Birch Lane, Xyzzy, NY 10625', /can't find that place/],
    ['01946', /Add the town/],
  ])('the number in %s is not taken for a known postcode', async (typed, answer) => {
    const { body } = await geocode(typed);
    expect(body.address ?? body.message).toMatch(answer);
  });

  test('a file that is missing or of another kind is named', async () => {
    const file = path.join(folder, 'codes.csv');
    await expect(PostcodeTable.of([file])).rejects.toThrow(/POSTCODE_FILES.*codes\.csv/);
    await writeFile(file, 'code,lat,lon');
    await expect(PostcodeTable.of([file])).rejects.toThrow(/codes\.csv\. Line 1 is not/);
  });

  async function tableOf(content) {
    const file = path.join(folder, 'saved.txt');
    await writeFile(file, content);
    return PostcodeTable.of([file]);
  }

  test('a file that went through a spreadsheet reads the same', async () => {
    const saved = row('DE', '1067', '"Dresden, Süd"', '51,05', '13,73');
    const table = await tableOf(`\uFEFF${saved}\r\n\t\t\r\n`);
    expect(table.find('01067')).toMatchObject([
      { names: ['Dresden, Süd'], lat: 51.05, lon: 13.73 },
    ]);
  });

  test.each([
    [/utf-8/, Buffer.from(row('DE', '50667', 'Köln', 50.9, 6.9), 'latin1')],
    [/utf-8/, Buffer.from(`\uFEFF${row('DE', '10625', 'Berlin', 52.5, 13.3)}`, 'utf16le')],
    [/Line 1.*latitude/, row('DE', '10625', 'Berlin', '525.095', '133.147')],
    [/empty/, ''],
  ])('a file that would be misread is refused with %s', async (cause, content) => {
    await expect(tableOf(content)).rejects.toThrow(cause);
  });
});

describe("with the operator's Nominatim", () => {
  const house = {
    lat: '52.529',
    lon: '13.401',
    display_name: '1, Torstraße',
    place_rank: 30,
    address: { country_code: 'de' },
  };
  let asked;
  let answer;
  const nominatim = createServer((request, response) => {
    asked = new URL(request.url, 'http://localhost');
    response.writeHead(answer.status ?? 200).end(JSON.stringify(answer.body));
  });

  beforeAll(async () => {
    await once(nominatim.listen(0, '127.0.0.1'), 'listening');
    const NOMINATIM_URL = `http://127.0.0.1:${nominatim.address().port}/places/`;
    server = await startServer({ env: { NOMINATIM_URL } });
    user = await signUp(server);
  });
  afterAll(async () => {
    await server.stop();
    nominatim.close();
  });

  test('the text goes as one parameter, and a house comes back as an address', async () => {
    answer = { body: [house] };
    const { body } = await geocode('Torstraße 1 &limit=9#');
    expect(body).toEqual({
      lat: 52.529,
      lon: 13.401,
      address: '1, Torstraße',
      name: '1, Torstraße',
      precision: 'address',
      radiusKm: 0,
      currency: 'EUR',
      alternatives: [],
      districts: [],
    });
    expect(asked.pathname).toBe('/places/search');
    expect(Object.fromEntries(asked.searchParams)).toEqual({
      q: 'Torstraße 1 &limit=9#',
      format: 'jsonv2',
      addressdetails: '1',
      limit: '5',
    });
  });

  test.each([
    ['street', { place_rank: 26 }],
    ['postcode', { place_rank: 21, addresstype: 'postcode' }],
    ['district', { place_rank: 18, addresstype: 'borough' }],
    ['town', { place_rank: 16 }],
  ])('anything coarser than a house says so: %s', async (precision, kind) => {
    answer = { body: [{ ...house, ...kind }] };
    expect((await geocode('Berlin')).body.precision).toBe(precision);
  });

  test.each([
    [404, { body: [] }],
    [503, { status: 500, body: [] }],
    [503, { body: { error: 'busy' } }],
    [503, { body: [{ ...house, lat: 'north' }] }],
  ])('answers %d for %j', async (status, reply) => {
    answer = reply;
    expect((await geocode('Berlin')).status).toBe(status);
  });

  test('a forwarded address is ignored without a trusted proxy', async () => {
    expect((await locate('81.2.69.160')).status).toBe(404);
  });
});
