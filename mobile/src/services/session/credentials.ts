import { z } from 'zod';

import type { SecureStore } from '../adapters/storage';

const CREDENTIALS_KEY = 'levelmark.session';

const credentialsSchema = z.object({ token: z.string(), memberId: z.string() });
type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials(secureStore: SecureStore): Promise<Credentials | undefined> {
  const text = await secureStore.getItem(CREDENTIALS_KEY);
  return text === null ? undefined : credentialsSchema.parse(JSON.parse(text));
}

export function writeCredentials(
  secureStore: SecureStore,
  credentials: Credentials,
): Promise<void> {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(CREDENTIALS_KEY);
}
