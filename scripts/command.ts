import { resolve } from 'node:path';

export const causeOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD. */
export const callerPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

/** A failure prints its cause and sets the exit code. */
export function runCommand(command: (args: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: unknown) => {
    console.error(causeOf(error));
    process.exitCode = 1;
  });
}
