import type {Command} from 'commander';
import {BranchesService} from '../branches/branches.service';
import {DevicesService} from '../devices/devices.service';
import {businessAction, type BusinessInvocation} from './action';
import {pick} from './pick';

async function list({app, businessId}: BusinessInvocation): Promise<object[]> {
  const branches = await app.get(BranchesService).list(businessId);
  const phones = await app.get(DevicesService).list(businessId);
  return phones.map(({branchId, ...phone}) => ({
    ...phone,
    branch: branches.find(({id}) => id === branchId)?.name ?? null,
  }));
}

async function revoke({
  app,
  businessId,
  argument,
}: BusinessInvocation): Promise<object> {
  const devices = app.get(DevicesService);
  const {id} = pick('phone', await devices.list(businessId), argument);
  return devices.revoke(businessId, id);
}

export function addPhoneCommands(phone: Command): void {
  phone
    .command('list')
    .description('list the phones, last seen first')
    .action(businessAction(list));

  phone
    .command('revoke')
    .description(
      'sign a lost phone out; it wipes itself, unsent stamps included',
    )
    .argument('<phone>', 'name or id')
    .action(businessAction(revoke));
}
