import {ApiError, type Program} from '@countermark/contract';
import type {NewProgram, ProgramChange} from '@countermark/contract/owner';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {CLOCK, type Clock} from '../clock';
import {deactivationTime} from '../database/deactivation';
import {found} from '../database/found';
import {ProgramEntity} from './program.entity';

function toProgram(program: ProgramEntity): Program {
  const {id, name, stampsRequired, rewardTitle, deactivatedAt} = program;
  return {id, name, stampsRequired, rewardTitle, active: !deactivatedAt};
}

@Injectable()
export class ProgramsService {
  constructor(
    private readonly db: EntityManager,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async list(businessId: string): Promise<Program[]> {
    const programs = await this.db.find(ProgramEntity, {
      where: {businessId},
      order: {name: 'ASC', id: 'ASC'},
    });
    return programs.map(toProgram);
  }

  async add(
    businessId: string,
    {active, ...details}: NewProgram,
  ): Promise<Program> {
    return toProgram(
      await this.db.save(ProgramEntity, {
        ...details,
        businessId,
        deactivatedAt: deactivationTime(active, this.clock.now()),
      }),
    );
  }

  change(
    businessId: string,
    id: string,
    {active, stampsRequired, ...texts}: ProgramChange,
  ): Promise<Program> {
    return this.db.transaction(async transaction => {
      const program = found(
        await transaction.findOne(ProgramEntity, {
          where: {businessId, id},
          lock: {mode: 'for_no_key_update'},
        }),
        'program',
      );
      if (stampsRequired && stampsRequired !== program.stampsRequired) {
        throw new ApiError(
          'invalid_request',
          'stampsRequired: It cannot change, because cards already count toward it. Add a new program.',
        );
      }
      transaction.merge(ProgramEntity, program, {
        ...texts,
        deactivatedAt: deactivationTime(
          active,
          this.clock.now(),
          program.deactivatedAt,
        ),
      });
      return toProgram(await transaction.save(program));
    });
  }
}
