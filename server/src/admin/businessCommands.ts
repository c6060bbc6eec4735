import type {Command} from 'commander';
import {BusinessesService} from '../businesses/businesses.service';
import {newBusinessSchema, type NewBusiness} from '../businesses/newBusiness';
import {action, parsedBy} from './action';
import {newPassword, newPin, warnShownOnce} from './newSecrets';

const fields = newBusinessSchema.shape;

export function addBusinessCommands(business: Command): void {
  business
    .command('create')
    .description(
      'create a business and its owner, with a random password and PIN',
    )
    .requiredOption(
      '--name <name>',
      "the business's name",
      parsedBy(fields.name),
    )
    .requiredOption(
      '--timezone <zone>',
      'such as Europe/Lisbon',
      parsedBy(fields.timezone),
    )
    .requiredOption(
      '--owner-name <name>',
      'as the staff picker shows it',
      parsedBy(fields.ownerName),
    )
    .requiredOption(
      '--owner-email <email>',
      'for pairing phones',
      parsedBy(fields.ownerEmail),
    )
    .action(
      action<Omit<NewBusiness, 'password' | 'pin'>>(async ({app, options}) => {
        const secrets = {password: newPassword(), pin: newPin()};
        const {businessId, email} = await app
          .get(BusinessesService)
          .create({...options, ...secrets});
        warnShownOnce('password and PIN');
        return {businessId, email, ...secrets};
      }),
    );

  business
    .command('list')
    .description('list every business on this server')
    .action(action(({app}) => app.get(BusinessesService).list()));
}
