import { Command, InvalidArgumentError } from 'commander';

import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { InputError } from '@/lib/InputError';
import type { IsoDate } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

export interface CommonOptions {
  configDirectory: string;
}

export function createStaffCommand(scriptName: string, description: string): Command {
  return new Command(`npm run ${scriptName} --`)
    .description(description)
    .option(
      '--config-directory <directory>',
      'directory of mosque.json and timetable.json',
      'config',
    );
}

/** Runs command on process.argv. An InputError is printed without a stack trace and exits 1. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: unknown) => {
    console.error(error instanceof InputError ? error.message : error);
    process.exitCode = 1;
  });
}

export function parseYearOption(text: string): number {
  if (!/^20\d\d$/.test(text)) throw new InvalidArgumentError('Expected a year from 2000 to 2099.');
  return Number(text);
}

export function getCurrentDate(config: MosqueConfig): IsoDate {
  return getZonedDate(new Date(), config.timezone);
}
