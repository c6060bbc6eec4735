import {emailSchema, ROLES, type Role} from '@countermark/contract';
import {newStaffSchema} from '@countermark/contract/owner';
import type {Command} from 'commander';
import {z} from 'zod';
import {AccountsService} from '../auth/accounts.service';
import {SetupError} from '../config/SetupError';
import {StaffService} from '../staff/staff.service';
import {businessAction, parsedBy, type BusinessInvocation} from './action';
import {newPassword, newPin, warnShownOnce} from './newSecrets';
import {pick} from './pick';

interface Person {
  id: string;
  name: string;
  role: Role;
  active: boolean;
  email: string | null;
}

const fields = newStaffSchema.shape;

async function list({app, businessId}: BusinessInvocation): Promise<Person[]> {
  const team = await app.get(StaffService).list(businessId);
  const emails = await app.get(AccountsService).emails(businessId);
  return team.map(({id, displayName, role, active}) => ({
    id,
    name: displayName,
    role,
    active,
    email: emails.get(id) ?? null,
  }));
}

async function pickPerson(invocation: BusinessInvocation): Promise<Person> {
  return pick('person', await list(invocation), invocation.argument);
}

async function add({
  app,
  businessId,
  options,
}: BusinessInvocation<Pick<Person, 'name' | 'role'>>): Promise<object> {
  const {name, role} = options;
  const pin = newPin();
  const {id} = await app
    .get(StaffService)
    .add(businessId, {displayName: name, role, pin});
  warnShownOnce('PIN');
  return {id, name, role, pin};
}

async function setActive(
  invocation: BusinessInvocation,
  active: boolean,
): Promise<Person> {
  const {app, businessId} = invocation;
  const person = await pickPerson(invocation);
  await app.get(StaffService).change(businessId, person.id, {active});
  return {...person, active};
}

async function resetPin(invocation: BusinessInvocation): Promise<object> {
  const {app, businessId} = invocation;
  const {id, name} = await pickPerson(invocation);
  const pin = newPin();
  await app.get(StaffService).change(businessId, id, {pin});
  warnShownOnce('PIN');
  return {id, name, pin};
}

async function resetPassword(
  invocation: BusinessInvocation<{email?: string}>,
): Promise<object> {
  const {app, options} = invocation;
  const {id, name, ...person} = await pickPerson(invocation);
  const email = options.email ?? person.email;
  if (person.role !== 'owner' || !person.active) {
    throw new SetupError(`${name} is not an active owner, so cannot sign in.`);
  }
  if (!email) {
    throw new SetupError(`${name} has no sign-in yet. Give one with --email.`);
  }
  const signIn = {email, password: newPassword()};
  await app.get(AccountsService).setSignIn(id, signIn);
  warnShownOnce('password');
  return {id, name, ...signIn};
}

export function addStaffCommands(staff: Command): void {
  const forPerson = (name: string, description: string): Command =>
    staff
      .command(name)
      .description(description)
      .argument('<person>', 'name, id or sign-in e-mail');

  staff
    .command('add')
    .description('add a person, with a random PIN')
    .requiredOption(
      '--name <name>',
      'as the staff picker shows it',
      parsedBy(fields.displayName),
    )
    .option(
      '--role <role>',
      ROLES.join(', '),
      parsedBy(z.string().trim().toLowerCase().pipe(fields.role)),
      'staff',
    )
    .action(businessAction(add));

  staff
    .command('list')
    .description('list the team')
    .action(businessAction(list));

  forPerson('deactivate', 'take a person off the staff picker').action(
    businessAction(invocation => setActive(invocation, false)),
  );
  forPerson('activate', 'put a person back on the staff picker').action(
    businessAction(invocation => setActive(invocation, true)),
  );
  forPerson('reset-pin', 'give a person a new random PIN').action(
    businessAction(resetPin),
  );
  forPerson('reset-password', 'give an owner a new random password')
    .option(
      '--email <email>',
      'set or change their sign-in e-mail',
      parsedBy(emailSchema),
    )
    .action(businessAction(resetPassword));
}
