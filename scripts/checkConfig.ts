import { createBundledPostalLookup } from '@/services/device/createBundledPostalLookup';

import { checkRelease, listReleaseNotes } from './config/checkRelease';
import { createConfigReport } from './config/createConfigReport';
import { APP_FILE_NAME, loadAppIdentity } from './config/loadAppIdentity';
import {
  type CommonOptions,
  createStaffCommand,
  getCurrentDate,
  runCommand,
} from './support/command';
import { loadConfig } from './support/loadConfig';

interface Options extends CommonOptions {
  release?: boolean;
  appFile: string;
}

async function checkConfig(options: Options): Promise<void> {
  const config = loadConfig(options.configDirectory);
  const nearestTown = await createBundledPostalLookup().findNearestTown(config);
  console.log(createConfigReport(config, getCurrentDate(config), nearestTown).join('\n'));

  if (options.release) {
    const appIdentity = loadAppIdentity(options.appFile);
    console.log(listReleaseNotes(config, appIdentity).join('\n'));
    checkRelease(config, appIdentity);
  }
  console.log(`The configuration of "${config.name}" is valid.`);
}

runCommand(
  createStaffCommand('config:check', 'Validates the configuration and a year of its times.')
    .option('--release', "also reject the sample's values, and warn of missing legal links")
    .option('--app-file <file>', 'the Expo configuration that --release checks', APP_FILE_NAME)
    .action(checkConfig),
);
