import { DrizzleQueryError } from 'drizzle-orm';

function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${describeError(error.cause)}` : error.message;
}

/** Runs the body of a command-line program. A failure prints its message and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
