import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import type { Role, SignInRequest } from '@levelmark/core';
import { type AccountName, ACCOUNTS } from '@levelmark/dev/accounts';
import { startTestServer, type TestServer } from '@levelmark/dev/testing/startTestServer';
import { createTestCompany, TEST_PASSWORD } from '@levelmark/dev/testing/testCompany';
import { type Page, test as base } from '@playwright/test';
import fastify from 'fastify';

import { signInToApp } from './app';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/preview/dist', import.meta.url));
const ARTIFACTS_DIRECTORY = fileURLToPath(new URL('../../artifacts', import.meta.url));
const TRANSITION_DURATION_MS = 500;

interface OpenAppOptions {
  /** Null stays on the sign-in screen. */
  account?: AccountName | null;
  /** The preview's switches, such as `{ camera: 'denied' }`. */
  switches?: Record<string, string>;
  /** Defaults to the test's own page. */
  page?: Page;
}

export interface TestOptions {
  /** The system's text size that the preview simulates. */
  fontScale: number;
  /** The heights of the status bar and the home indicator. */
  safeAreaInsets: { top: number; bottom: number } | undefined;
}

interface TestFixtures extends TestOptions {
  /** The real server, on a seeded database of this test's own. It is also the `baseURL`. */
  server: TestServer;
  /** The logins of a new company without projects. */
  newCompanyLogins: Record<Exclude<Role, 'admin'>, SignInRequest>;
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Opens a page that shares no storage or cookie with the others: another device. */
  createPage: () => Promise<Page>;
  saveScreenshot: (name: string) => Promise<void>;
}

export const test = base.extend<TestFixtures, { previewUrl: string }>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [undefined, { option: true }],
  previewUrl: [
    async ({}, provide) => {
      const previewServer = fastify({ forceCloseConnections: true });
      await previewServer.register(fastifyStatic, { root: PREVIEW_DIRECTORY });
      await provide(await previewServer.listen({ host: '127.0.0.1', port: 0 }));
      await previewServer.close();
    },
    { scope: 'worker' },
  ],
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  newCompanyLogins: async ({ server }, provide) => {
    const { office, field } = await createTestCompany(server);
    await provide({
      office: { email: office.member.email, password: TEST_PASSWORD },
      field: { email: field.member.email, password: TEST_PASSWORD },
    });
  },
  openApp: ({ page: defaultPage, server, previewUrl, fontScale, safeAreaInsets }, provide) =>
    provide(async ({ account = 'field', switches, page = defaultPage } = {}) => {
      if (safeAreaInsets) {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      }
      const query = new URLSearchParams({
        api: server.url,
        fontScale: String(fontScale),
        ...switches,
      });
      await page.goto(`${previewUrl}/?${query.toString()}`);
      if (account) await signInToApp(page, ACCOUNTS[account]);
    }),
  createPage: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
  saveScreenshot: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `${ARTIFACTS_DIRECTORY}/${project.name}/${name}.png` });
    }),
});

export { expect } from '@playwright/test';
