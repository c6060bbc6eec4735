import type {Branch} from '@countermark/contract';
import type {NewBranch} from '@countermark/contract/owner';
import {Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {BranchEntity} from './branch.entity';

@Injectable()
export class BranchesService {
  constructor(private readonly db: EntityManager) {}

  list(businessId: string): Promise<Branch[]> {
    return this.db.find(BranchEntity, {
      select: {id: true, name: true},
      where: {businessId},
      order: {name: 'ASC', id: 'ASC'},
    });
  }

  async add(businessId: string, {name}: NewBranch): Promise<Branch> {
    const {id} = await this.db.save(BranchEntity, {businessId, name});
    return {id, name};
  }
}
