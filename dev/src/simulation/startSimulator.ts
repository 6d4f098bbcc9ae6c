import { randomUUID } from 'node:crypto';

import type { Company, Member, SignInResponse } from '@levelmark/core';
import { createSession } from '@levelmark/server/auth/sessions';
import { insertCompany } from '@levelmark/server/company/createCompany';
import { DEFAULT_COMPANY_SETTINGS } from '@levelmark/server/company/defaults';
import { members } from '@levelmark/server/company/schema';
import type { AxiosAdapter } from 'axios';

import { startTestServer } from '../testing/startTestServer';
import { createCompanyBackup } from './companyBackup';
import { type RunCounts, type RunOptions, runSimulation } from './runSimulation';

interface Simulator {
  /** Runs must not overlap, because they share the server's clock. */
  runSeed: (seed: number, sendRequest?: AxiosAdapter) => Promise<RunCounts>;
  close: () => Promise<void>;
}

/** Starts the real server on a database of its own. Each run gets a new company. */
export async function startSimulator(): Promise<Simulator> {
  const clock = { nowMs: Date.now() };
  const { url, database, close } = await startTestServer({
    hasProjects: false,
    getNowMs: () => clock.nowMs,
  });

  async function createAccount(company: Company): Promise<SignInResponse> {
    const id = randomUUID();
    const member: Member = {
      id,
      companyId: company.id,
      email: `${id}@example.com`,
      name: 'Simulated member',
      role: 'field',
      active: true,
    };
    await database.insert(members).values(member);
    return { token: await createSession(database, id, clock.nowMs), member, company };
  }

  return {
    close,
    async runSeed(seed, sendRequest) {
      const company = { ...DEFAULT_COMPANY_SETTINGS, id: randomUUID(), name: `Simulation ${seed}` };
      await insertCompany(database, company);
      const accounts: RunOptions['accounts'] = await Promise.all([
        createAccount(company),
        createAccount(company),
        createAccount(company),
      ]);
      const createBackup: RunOptions['createBackup'] = () =>
        createCompanyBackup(database, company.id);
      return runSimulation({ seed, apiUrl: url, accounts, clock, createBackup, sendRequest });
    },
  };
}
