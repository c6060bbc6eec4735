import {randomUUID} from 'node:crypto';
import {
  ApiError,
  serialKey,
  serialSchema,
  type Card,
  type Page,
} from '@countermark/contract';
import type {
  CardChange,
  CardRecord,
  NewCard,
} from '@countermark/contract/owner';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {CLOCK, type Clock} from '../clock';
import {found} from '../database/found';
import {mapPage} from '../database/paging';
import {ProgramsService} from '../programs/programs.service';
import {randomReadable} from '../secrets';
import {CardEntity, NO_WAIT} from './card.entity';
import {cardsOf, pageByName} from './cardQueries';
import {toCard} from './toCard';

const GENERATED_SERIAL_LENGTH = 12;

// In key order, so that two imports that share serials cannot deadlock.
const INSERT_CARDS = `
  INSERT INTO cards (id, "programId", serial, "serialKey", "customerFirstName", "passPushToken",
                     "businessId", "createdAt", "passNotBefore")
  SELECT id, "programId", serial, "serialKey", "customerFirstName", "passPushToken", $2, $3, $4
  FROM json_populate_recordset(NULL::cards, $1)
  ORDER BY "serialKey"
  ON CONFLICT DO NOTHING
  RETURNING *`;

function toRecord(card: CardEntity): CardRecord {
  return {
    ...toCard(card),
    passPushToken: card.passPushToken,
    createdAt: card.createdAt.toISOString(),
  };
}

@Injectable()
export class CardsService {
  constructor(
    private readonly db: EntityManager,
    private readonly programs: ProgramsService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** `code` is whatever the camera read. */
  async findByCode(businessId: string, code: string): Promise<Card> {
    const serial = serialSchema.safeParse(code).data;
    const card =
      serial &&
      (await this.db.findOneBy(CardEntity, {
        businessId,
        serialKey: serialKey(serial),
      }));
    if (!card) {
      throw new ApiError('unknown_card', 'Not a card from this business');
    }
    return toCard(card);
  }

  async get(businessId: string, id: string): Promise<CardRecord> {
    return toRecord(
      found(await this.db.findOneBy(CardEntity, {businessId, id}), 'card'),
    );
  }

  async list(businessId: string, cursor?: string): Promise<Page<CardRecord>> {
    const cards = cardsOf(this.db, businessId);
    return mapPage(await pageByName(cards, businessId, cursor), toRecord);
  }

  /** Adds all of the cards or none, and returns them in the order given. */
  async add(businessId: string, cards: NewCard[]): Promise<Card[]> {
    const programs = await this.programs.list(businessId);
    const rows = cards.map(card => {
      found(
        programs.some(({id}) => id === card.programId),
        'program',
      );
      const serial = card.serial ?? randomReadable(GENERATED_SERIAL_LENGTH);
      return {...card, id: randomUUID(), serial, serialKey: serialKey(serial)};
    });
    return this.db.transaction(async transaction => {
      const inserted = await transaction.query<Card[]>(INSERT_CARDS, [
        JSON.stringify(rows),
        businessId,
        this.clock.now(),
        NO_WAIT,
      ]);
      const byId = new Map(inserted.map(card => [card.id, card]));
      return rows.map(({id, serial}) => {
        const card = byId.get(id);
        if (!card) {
          throw new ApiError(
            'conflict',
            `Another card has the serial "${serial}", in this or another letter case. No card was added.`,
          );
        }
        return toCard(card);
      });
    });
  }

  /** The new version makes the pass due, so a new push token gets the card's progress. */
  async change(
    businessId: string,
    id: string,
    change: CardChange,
  ): Promise<CardRecord> {
    await this.db.update(
      CardEntity,
      {businessId, id},
      {...change, version: () => 'version + 1'},
    );
    return this.get(businessId, id);
  }
}
