import { parseArgs } from 'node:util';

import {
  brandingSchema,
  formatCount,
  inviteMemberRequestSchema,
  type PasswordLink,
  typedEmailSchema,
} from '@levelmark/core';
import { z } from 'zod';

import { migrateDatabase } from '../database/migrate';
import type { ServerDependencies } from '../dependencies';
import { createCompanyWithAdmin, createPasswordLinkForEmail } from './accounts';
import { createBackup, restoreBackup } from './backup';
import { finishRestore } from './finishRestore';

export const USAGE = `Usage: npm run operator -- <command>

  create-company --name <company> --admin-name <name> --admin-email <email>
  password-link --email <email> [--company-id <id>]
  backup --directory <path>
  restore --directory <path>
  finish-restore`;

interface CommandContext {
  dependencies: ServerDependencies;
  databaseUrl: string;
  args: string[];
}

const directorySchema = z.string().min(1);

function parseOptions<Shape extends z.ZodRawShape>(
  args: string[],
  shape: Shape,
): z.infer<z.ZodObject<Shape>> {
  const options = Object.keys(shape).map((name) => [name, { type: 'string' }] as const);
  const { values } = parseArgs({ args, options: Object.fromEntries(options) });
  const result = z.object(shape).safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'This option is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
  throw new Error(problems.join('\n'));
}

function describeLink({ url, expiresAt }: PasswordLink): string {
  return `This link sets the password once, until ${new Date(expiresAt).toUTCString()}:\n${url}`;
}

function describeRestore(missingFileCount: number): string {
  const missingFiles = formatCount(missingFileCount, 'file');
  return `Restore finished with ${missingFiles} missing. Devices resend what the backup lacks.`;
}

async function runCreateCompany({ dependencies, args }: CommandContext): Promise<string> {
  const options = parseOptions(args, {
    name: brandingSchema.shape.name,
    'admin-name': inviteMemberRequestSchema.shape.name,
    'admin-email': typedEmailSchema,
  });
  const admin = { name: options['admin-name'], email: options['admin-email'] };
  await migrateDatabase(dependencies.database);
  const link = await createCompanyWithAdmin(dependencies, options.name, admin);
  return `Created ${options.name} with the admin ${admin.email}.\n${describeLink(link)}`;
}

async function runPasswordLink({ dependencies, args }: CommandContext): Promise<string> {
  const { email, 'company-id': companyId } = parseOptions(args, {
    email: typedEmailSchema,
    'company-id': z.string().optional(),
  });
  return describeLink(await createPasswordLinkForEmail(dependencies, email, companyId));
}

async function runBackup({ dependencies, databaseUrl, args }: CommandContext): Promise<string> {
  const { directory } = parseOptions(args, { directory: directorySchema });
  await createBackup(dependencies, databaseUrl, directory);
  return `Backup written to ${directory}.`;
}

async function runRestore({ dependencies, databaseUrl, args }: CommandContext): Promise<string> {
  const { directory } = parseOptions(args, { directory: directorySchema });
  return describeRestore(await restoreBackup(dependencies, databaseUrl, directory));
}

async function runFinishRestore({ dependencies, args }: CommandContext): Promise<string> {
  parseOptions(args, {});
  await migrateDatabase(dependencies.database);
  return describeRestore(await finishRestore(dependencies));
}

/** The operator's commands by name. Each returns the text to print. */
export const COMMANDS = new Map([
  ['create-company', runCreateCompany],
  ['password-link', runPasswordLink],
  ['backup', runBackup],
  ['restore', runRestore],
  ['finish-restore', runFinishRestore],
]);
