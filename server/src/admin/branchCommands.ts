import {newBranchSchema, type NewBranch} from '@countermark/contract/owner';
import type {Command} from 'commander';
import {BranchesService} from '../branches/branches.service';
import {businessAction, parsedBy} from './action';

export function addBranchCommands(branch: Command): void {
  branch
    .command('add')
    .description('add a branch that phones can be assigned to')
    .requiredOption(
      '--name <name>',
      "the branch's name",
      parsedBy(newBranchSchema.shape.name),
    )
    .action(
      businessAction<NewBranch>(({app, businessId, options}) =>
        app.get(BranchesService).add(businessId, options),
      ),
    );

  branch
    .command('list')
    .description('list the branches')
    .action(
      businessAction(({app, businessId}) =>
        app.get(BranchesService).list(businessId),
      ),
    );
}
