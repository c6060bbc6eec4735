import {ApiError} from '@countermark/contract';
import {Command} from 'commander';
import {SetupError} from '../config/SetupError';
import {addBranchCommands} from './branchCommands';
import {addBusinessCommands} from './businessCommands';
import {addCardCommands} from './cardCommands';
import {addPhoneCommands} from './phoneCommands';
import {addProgramCommands} from './programCommands';
import {addStaffCommands} from './staffCommands';

const admin = new Command('npm run admin --')
  .description(
    'Sets up and looks after businesses in the database that DATABASE_URL names.',
  )
  .option('--business <business>', 'name or id; needed once there are several')
  .option('--json', 'print JSON instead of a table')
  .configureHelp({showGlobalOptions: true})
  .showHelpAfterError('Add --help to see how to use it.');

addBusinessCommands(
  admin.command('business').summary('create and list businesses'),
);
addBranchCommands(admin.command('branch').summary('add and list branches'));
addProgramCommands(
  admin.command('program').summary('add and list card programs'),
);
addStaffCommands(
  admin.command('staff').summary('manage the team, PINs and passwords'),
);
addCardCommands(admin.command('card').summary("add and list customers' cards"));
addPhoneCommands(
  admin.command('phone').summary('list and revoke paired phones'),
);

try {
  await admin.parseAsync();
} catch (error) {
  const explained = error instanceof SetupError || error instanceof ApiError;
  console.error(explained ? error.message : error);
  process.exitCode = 1;
}
