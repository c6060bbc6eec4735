import type {StaffMember, SyncReply} from '@countermark/contract';
import {succeeds} from '../../utils/succeeds';
import type {ServerLink} from '../api/ServerLink';
import {Observable} from '../Observable';
import type {PairingRecords, PairingSecrets} from './PairingRecords';

/** The business, team, branches and programs, as of the last sync. */
export class Directory extends Observable {
  private storedJson: string | null;
  private branchChanges = 0;

  constructor(
    public secrets: PairingSecrets,
    private readonly records: PairingRecords,
    private readonly link: ServerLink,
  ) {
    super();
    this.storedJson = JSON.stringify(secrets.directory);
  }

  get current(): SyncReply {
    return this.secrets.directory;
  }

  staffMember(id: string | undefined): StaffMember | undefined {
    return this.current.staff.find(member => member.id === id);
  }

  async refresh(): Promise<void> {
    const {branchChanges} = this;
    const reply = await this.link.request(api => api.device.sync());
    // A slow reply must not undo a branch change made while it was on its way.
    const {device} =
      branchChanges === this.branchChanges ? reply : this.current;
    await this.replace({...reply, device});
  }

  async changeBranch(branchId: string | null): Promise<void> {
    const device = await this.link.request(api =>
      api.device.change({branchId}),
    );
    this.branchChanges += 1;
    await this.replace({...this.current, device});
  }

  private async replace(directory: SyncReply): Promise<void> {
    const json = JSON.stringify(directory);
    if (json === this.storedJson) {
      return;
    }
    this.secrets = {...this.secrets, directory};
    this.storedJson = json;
    this.changed();
    if (!(await succeeds(this.records.writeSecrets(this.secrets)))) {
      // The next sync writes it again.
      this.storedJson = null;
    }
  }
}
