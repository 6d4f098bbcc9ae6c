import type { CrashReporter } from './adapters/crashReporter';

const STACK_FRAME_PATTERN = /^\s+at /;

/** Reports the error's type and stack frames. Its message is omitted, as it can quote project contents. */
export function reportError(crashReporter: CrashReporter, operation: string, error: unknown): void {
  const report = new Error(
    `${operation} failed with ${error instanceof Error ? error.name : typeof error}`,
  );
  if (error instanceof Error && error.stack) {
    const frames = error.stack
      .replace(error.message, '')
      .split('\n')
      .filter((line) => STACK_FRAME_PATTERN.test(line));
    report.stack = [report.message, ...frames].join('\n');
  }
  crashReporter.recordError(report);
}
