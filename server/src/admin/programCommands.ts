import {newProgramSchema} from '@countermark/contract/owner';
import type {Command} from 'commander';
import {z} from 'zod';
import {ProgramsService} from '../programs/programs.service';
import {businessAction, parsedBy} from './action';

interface AddOptions {
  name: string;
  stamps: number;
  reward: string;
}

const fields = newProgramSchema.shape;

export function addProgramCommands(program: Command): void {
  program
    .command('add')
    .description('add a kind of card')
    .requiredOption(
      '--name <name>',
      'such as "Coffee card"',
      parsedBy(fields.name),
    )
    .requiredOption(
      '--stamps <count>',
      'stamps to a reward; it cannot change later',
      parsedBy(z.coerce.number('Use a number.').pipe(fields.stampsRequired)),
    )
    .requiredOption(
      '--reward <title>',
      'such as "Free drink"',
      parsedBy(fields.rewardTitle),
    )
    .action(
      businessAction<AddOptions>(({app, businessId, options}) =>
        app.get(ProgramsService).add(businessId, {
          name: options.name,
          stampsRequired: options.stamps,
          rewardTitle: options.reward,
        }),
      ),
    );

  program
    .command('list')
    .description('list the programs')
    .action(
      businessAction(({app, businessId}) =>
        app.get(ProgramsService).list(businessId),
      ),
    );
}
