import { resolve } from 'node:path';

import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/levelmark',
  }),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be a URL such as https://levelmark.example.com' })
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === '/', 'must have no path')
    .transform((url) => url.origin),
  MEDIA_DIRECTORY: z.string('must be a directory path').transform((path) => resolve(path)),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Validates `environment`, in which an empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = settingsSchema.safeParse(pickBy(environment, Boolean));
  if (data) return data;
  const problems = error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid settings:', ...problems].join('\n'));
}
