import {
  branchSchema,
  pageSchema,
  type Branch,
  type Page,
} from '@countermark/contract';
import {newBranchSchema, type NewBranch} from '@countermark/contract/owner';
import {Body, Controller, Get, HttpStatus, Post} from '@nestjs/common';
import {Access, Caller, type OwnerCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {BranchesService} from './branches.service';

@Controller('owner/branches')
@Access('ownerToken')
export class BranchesController {
  constructor(private readonly branches: BranchesService) {}

  @Get()
  @Replies(pageSchema(branchSchema), 'Every branch, by name')
  async list(@Caller() owner: OwnerCaller): Promise<Page<Branch>> {
    return {items: await this.branches.list(owner.businessId)};
  }

  @Post()
  @Replies(branchSchema, 'The new branch', HttpStatus.CREATED)
  add(
    @Caller() owner: OwnerCaller,
    @Body({schema: newBranchSchema}) branch: NewBranch,
  ): Promise<Branch> {
    return this.branches.add(owner.businessId, branch);
  }
}
