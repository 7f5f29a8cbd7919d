import { button, expect, heading, screenshot, test, text } from './support';

const A_SPACE_IN = {
  Tokyo: 'Bookshop cellar in Jimbocho',
  London: 'Mews garage in Marylebone',
  Berlin: 'Courtyard garage in Mitte',
};

test('a newcomer anywhere tries the demo in a few taps', async ({ startOwnServer, openApp }) => {
  // Seeding the demo takes most of the time.
  test.slow();
  const server = await startOwnServer({
    entry: 'dist/demo/main.js',
    env: { DATABASE_URL: undefined },
  });

  const tenant = await openApp(server, { geolocation: { latitude: -33.9, longitude: 18.4 } });
  await expect(text(tenant, 'Test mode')).toBeVisible();
  await screenshot(tenant, 'welcome-demo');
  await button(tenant, 'Demo tenant').click();
  for (const [city, space] of Object.entries(A_SPACE_IN)) {
    await button(tenant, 'Use my location').click();
    await expect(heading(tenant, 'No spaces nearby')).toBeVisible();
    await button(tenant, city).click();
    await expect(text(tenant, new RegExp(`\\d+ spaces within 10 km of ${city}`))).toBeVisible();
    await expect(tenant.getByRole('button', { name: space })).toBeAttached();
  }
  await tenant.getByRole('button', { name: A_SPACE_IN.Berlin }).click();
  await expect(text(tenant, 'This is a demo listing')).toBeVisible();

  const host = await openApp(server);
  await button(host, 'Demo host').click();
  await expect(heading(host, 'My Spaces')).toBeVisible();
  await expect(button(host, 'Pause').first()).toBeVisible();
});
