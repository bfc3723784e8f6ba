import { checkPlaceholders } from './config/checkPlaceholders';
import { createConfigReport } from './config/createConfigReport';
import {
  type CommonOptions,
  createStaffCommand,
  getCurrentDate,
  runCommand,
} from './support/command';
import { loadConfig } from './support/loadConfig';

interface Options extends CommonOptions {
  release?: boolean;
}

function checkConfig(options: Options): void {
  const config = loadConfig(options.configDirectory);
  const reportLines = createConfigReport(config, getCurrentDate(config));
  if (options.release) checkPlaceholders(config);
  console.log(reportLines.join('\n'));
}

runCommand(
  createStaffCommand('config:check', 'Validates the configuration and a year of its times.')
    .option('--release', "also refuse the sample configuration's placeholder values")
    .action(checkConfig),
);
