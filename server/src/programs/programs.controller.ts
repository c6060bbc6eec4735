import {
  pageSchema,
  programSchema,
  type Page,
  type Program,
} from '@countermark/contract';
import {
  newProgramSchema,
  programChangeSchema,
  type NewProgram,
  type ProgramChange,
} from '@countermark/contract/owner';
import {Body, Controller, Get, HttpStatus, Patch, Post} from '@nestjs/common';
import {Access, Caller, type OwnerCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {IdParam} from '../http/parameters';
import {ProgramsService} from './programs.service';

@Controller('owner/programs')
@Access('ownerToken')
export class ProgramsController {
  constructor(private readonly programs: ProgramsService) {}

  @Get()
  @Replies(pageSchema(programSchema), 'Every program, by name')
  async list(@Caller() owner: OwnerCaller): Promise<Page<Program>> {
    return {items: await this.programs.list(owner.businessId)};
  }

  @Post()
  @Replies(programSchema, 'The new program', HttpStatus.CREATED)
  add(
    @Caller() owner: OwnerCaller,
    @Body({schema: newProgramSchema}) program: NewProgram,
  ): Promise<Program> {
    return this.programs.add(owner.businessId, program);
  }

  @Patch(':id')
  @Replies(programSchema, 'The changed program')
  change(
    @Caller() owner: OwnerCaller,
    @IdParam() id: string,
    @Body({schema: programChangeSchema}) change: ProgramChange,
  ): Promise<Program> {
    return this.programs.change(owner.businessId, id, change);
  }
}
