import {newCardSchema} from '@countermark/contract/owner';
import type {Command} from 'commander';
import {CardsService} from '../cards/cards.service';
import {ProgramsService} from '../programs/programs.service';
import {businessAction, parsedBy, type BusinessInvocation} from './action';
import {pick} from './pick';

interface AddOptions {
  name: string;
  program?: string;
  serial?: string;
  pushToken?: string;
}

const fields = newCardSchema.shape;

async function add({
  app,
  businessId,
  options,
}: BusinessInvocation<AddOptions>): Promise<object> {
  const programs = await app.get(ProgramsService).list(businessId);
  const [card] = await app.get(CardsService).add(businessId, [
    {
      programId: pick('program', programs, options.program).id,
      customerFirstName: options.name,
      serial: options.serial,
      passPushToken: options.pushToken,
    },
  ]);
  return {...card};
}

async function list({app, businessId}: BusinessInvocation): Promise<object[]> {
  const programs = await app.get(ProgramsService).list(businessId);
  const rows: object[] = [];
  let cursor: string | undefined;
  do {
    const page = await app.get(CardsService).list(businessId, cursor);
    rows.push(
      ...page.items.map(card => ({
        id: card.id,
        serial: card.serial,
        name: card.customerFirstName,
        program: programs.find(({id}) => id === card.programId)?.name,
        stamps: card.stampCount,
        pendingRewards: card.pendingRewards,
        hasPass: card.passPushToken !== null,
      })),
    );
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

export function addCardCommands(card: Command): void {
  card
    .command('add')
    .description("add a customer's card")
    .requiredOption(
      '--name <name>',
      "the customer's first name",
      parsedBy(fields.customerFirstName),
    )
    .option('--program <program>', 'name or id; needed once there are several')
    .option(
      '--serial <serial>',
      "the text of the pass's QR code; random if left out",
      parsedBy(fields.serial),
    )
    .option(
      '--push-token <token>',
      'what the notifier needs to reach the pass',
      parsedBy(fields.passPushToken),
    )
    .action(businessAction(add));

  card
    .command('list')
    .description('list every card')
    .action(businessAction(list));
}
