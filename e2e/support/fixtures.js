import { test as base, expect } from '@playwright/test';
import { startServer } from '../../backend/test/support/server';
import { collectErrors, newDevice } from './appContext';
import { WEB_DIR } from './webBuild';

const startAppServer = (options) =>
  startServer(options && { ...options, env: { WEB_DIR, ...options.env } });

// Playwright reads a fixture's needs from its first parameter, even when there are none.
/* eslint-disable no-empty-pattern */
export const test = base.extend({
  /** One sandbox server, shared by a worker's tests. */
  server: [
    async ({}, use) => {
      const server = await startAppServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** For a test that moves the clock, needs an empty database or has its own settings. */
  startOwnServer: async ({}, use) => {
    const servers = [];
    await use(async (options) => {
      const server = await startAppServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  /** Opens the app on a new device: signed in when given an actor, signed out given a server. */
  openApp: async ({ browser }, use) => {
    const devices = [];
    const errors = [];
    await use(async (actorOrServer, options) => {
      const who = actorOrServer.user
        ? { actor: actorOrServer, server: actorOrServer.server }
        : { server: actorOrServer };
      const device = await newDevice(browser, { ...who, ...options });
      devices.push(device);
      const page = await device.newPage();
      collectErrors(page, errors);
      await page.goto('/');
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(errors, 'errors in the browser console').toEqual([]);
  },
});

export { expect };
