import { extractText } from 'unpdf';
import { dealIn, decideClaim } from '../backend/test/support/bookings';
import { uploadReceipt } from '../backend/test/support/claims';
import { bodyOf, expect, supportClient, test } from './support';

test('each document prints as typed, in any script, and loads nothing', async ({
  server,
  page,
}) => {
  const deal = await dealIn(server, 'accepted', {
    space: { title: '東京の倉庫', currency: 'INR' },
  });
  await bodyOf(deal.tenant.patch('/me', { displayName: 'Zażółć żółć' }));
  const item = await deal.addItem({ name: '<b>冷蔵庫</b>' });
  await deal.check('in');
  const lineOf = (what) => ({ ...what, quantity: 1, loss: 'lost', amount: 100 });
  const boxes = Array.from({ length: 199 }, (_, index) => ({ name: `Box ${index + 1}` }));
  const claim = await deal.claim({
    amount: 20_000,
    lines: [{ itemId: item.id }, ...boxes].map(lineOf),
    documentUrls: [await uploadReceipt(deal.tenant, '領収書.pdf')],
  });
  await decideClaim(server, claim.id, { status: 'approved' });

  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const ofClaim = ['<b>冷蔵庫</b>', '領収書.pdf', 'Box 199', 'Total ₹200.00'];
  for (const [reader, path, texts] of [
    [deal.tenant, deal.path('documents/statement'), ['Total paid ₹30.00']],
    [deal.host, deal.path('documents/statement'), ['₹30.00 ₹4.50 ₹25.50']],
    [deal.tenant, deal.path('documents/cover'), ['₹5,000.00', '<b>冷蔵庫</b>']],
    [deal.tenant, `/claims/${claim.id}/document`, ofClaim],
    [
      supportClient(server),
      `/support/claims/${claim.id}/document`,
      [...ofClaim, 'Not in the inventory'],
    ],
  ]) {
    await page.setContent((await reader.get(path).expect(200)).text);
    const pdf = new Uint8Array(await page.pdf({ format: 'A4' }));
    const printed = (await extractText(pdf)).text.join(' ').replace(/\s+/g, ' ');
    for (const text of ['東京の倉庫', 'Zażółć żółć', ...texts])
      expect(printed, path).toContain(text);
    const widths = await page
      .locator('img')
      .evaluateAll((all) => all.map((img) => img.naturalWidth));
    expect(widths).not.toContain(0);
  }
  expect(requests).toEqual([]);
});
