import type { Role } from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';
import { test as baseTest } from 'vitest';

import type { ApiClient } from './apiClient';
import { startTestServer } from './startTestServer';
import { createTestCompany } from './testCompany';

let clockOffsetMs = 0;

/** A test file shares one server. Each test gets a company of its own. */
export const test = baseTest
  .extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await startTestServer({
      hasProjects: false,
      getNowMs: () => Date.now() + clockOffsetMs,
    });
    onCleanup(server.close);
    return server;
  })
  .extend('clock', ({}, { onCleanup }) => {
    onCleanup(() => {
      clockOffsetMs = 0;
    });
    return {
      advanceDays: (dayCount: number) => {
        clockOffsetMs += dayCount * millisecondsInDay;
      },
    };
  })
  .extend('clients', ({ server }): Promise<Record<Role, ApiClient>> => createTestCompany(server))
  .extend('admin', ({ clients }) => clients.admin)
  .extend('office', ({ clients }) => clients.office)
  .extend('field', ({ clients }) => clients.field)
  .extend('otherCompanyAdmin', async ({ server }) => (await createTestCompany(server)).admin);
