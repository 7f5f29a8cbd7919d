import { once } from 'node:events';
import { createServer } from 'node:http';
import { distanceKm } from '@storage/rules';
import { signUp } from '../support/actors';
import { startServer } from '../support/server';

let server;
let user;

const geocode = (q) => user.get('/geocode').query({ q });
const locate = (ip) => user.get('/geocode/network').set('X-Forwarded-For', ip);

describe('with the bundled data', () => {
  beforeAll(async () => {
    server = await startServer({ env: { TRUST_PROXY: 'loopback' } });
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
    ['Den Bosch', /^'s-Hertogenbosch/],
    ['1 Raffles Place, Singapore 048616', /^Singapore/],
  ])('%s', async (typed, town) => {
    expect((await geocode(typed)).body.address).toMatch(town);
  });

  test.each(['Qwertyville', 'Main Street 5, Xyzzyville', 'Xyz, Norway', '?!', 'constructor'])(
    '%s is unknown, with a message',
    async (typed) => {
      const { body } = await geocode(typed).expect(404);
      expect(body.message).toMatch(/can't find that place/);
    },
  );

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

describe("with the operator's Nominatim", () => {
  const house = { lat: '52.529', lon: '13.401', display_name: '1, Torstraße', place_rank: 30 };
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
      precision: 'address',
    });
    expect(asked.pathname).toBe('/places/search');
    expect(Object.fromEntries(asked.searchParams)).toEqual({
      q: 'Torstraße 1 &limit=9#',
      format: 'jsonv2',
      limit: '1',
    });
  });

  test('anything coarser than a house needs its pin adjusted', async () => {
    answer = { body: [{ ...house, place_rank: 16 }] };
    expect((await geocode('Berlin')).body.precision).toBe('town');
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
