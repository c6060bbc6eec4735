import {
  ApiError,
  MAX_RECIPIENTS,
  TOO_MANY_RECIPIENTS,
  type AudienceFilter,
  type AudiencePage,
  type AudienceQuery,
  type NewMessage,
} from '@countermark/contract';
import {Injectable} from '@nestjs/common';
import {
  Any,
  EntityManager,
  LessThanOrEqual,
  MoreThanOrEqual,
  Not,
} from 'typeorm';
import {BusinessesService} from '../businesses/businesses.service';
import {cardsOf, pageByName, type CardQuery} from '../cards/cardQueries';
import {found} from '../database/found';
import {mapPage} from '../database/paging';
import {findBlockedCards} from './blockedCards';

const FEW_MATCHES = 1000;

export interface Recipient {
  cardId: string;
  hasPass: boolean;
}

function matching(
  cards: CardQuery,
  {programId, maxToReward, minStamps, maxStamps}: AudienceFilter,
): CardQuery {
  // A left join, which PostgreSQL drops from a count that does not use it.
  cards.leftJoinAndSelect('card.program', 'program');
  if (programId) {
    cards.andWhere({programId});
  }
  if (maxToReward !== undefined) {
    cards.andWhere('program.stampsRequired - card.stampCount <= :maxToReward', {
      maxToReward,
    });
  }
  if (minStamps !== undefined) {
    cards.andWhere({stampCount: MoreThanOrEqual(minStamps)});
  }
  if (maxStamps !== undefined) {
    cards.andWhere({stampCount: LessThanOrEqual(maxStamps)});
  }
  return cards;
}

/** To fill a page with rare matches, PostgreSQL would walk the whole name index. One table scan is far quicker. */
async function narrowIfFew(cards: CardQuery): Promise<void> {
  const some = await cards
    .clone()
    .select('card.id', 'id')
    .limit(FEW_MATCHES)
    .getRawMany<{id: string}>();
  if (some.length < FEW_MATCHES) {
    cards.andWhere({id: Any(some.map(({id}) => id))});
  }
}

/** With a join, TypeORM's own count is a DISTINCT, which sorts every match. */
async function count(cards: CardQuery): Promise<number> {
  const row = await cards
    .clone()
    .select('count(*)::int', 'total')
    .getRawOne<{total: number}>();
  return row?.total ?? 0;
}

@Injectable()
export class AudienceService {
  constructor(
    private readonly db: EntityManager,
    private readonly businesses: BusinessesService,
  ) {}

  async page(
    businessId: string,
    {cursor, ...filter}: AudienceQuery,
  ): Promise<AudiencePage> {
    const cards = matching(cardsOf(this.db, businessId), filter);
    await narrowIfFew(cards);
    const [page, total, time] = await Promise.all([
      pageByName(cards, businessId, cursor),
      count(cards),
      this.businesses.time(businessId),
    ]);
    const blocked = await findBlockedCards(
      this.db,
      page.items.map(card => card.id),
      time,
    );
    return {
      total,
      ...mapPage(page, card => ({
        cardId: card.id,
        serial: card.serial,
        customerFirstName: card.customerFirstName,
        stampCount: card.stampCount,
        stampsRequired: card.program.stampsRequired,
        hasPass: card.passPushToken !== null,
        nextEligibleAt: blocked.get(card.id)?.toISOString() ?? null,
      })),
    };
  }

  /** Cards picked one by one get the message even if they no longer match its filter. */
  async recipients(
    transaction: EntityManager,
    businessId: string,
    {filter, cardIds, exceptCardIds = []}: NewMessage,
  ): Promise<Recipient[]> {
    const cards = cardsOf(transaction, businessId);
    const chosen = cardIds
      ? cards.andWhere({id: Any(cardIds)})
      : matching(cards, filter).andWhere({id: Not(Any(exceptCardIds))});
    const recipients = await chosen
      .select('card.id', 'cardId')
      .addSelect('card.passPushToken IS NOT NULL', 'hasPass')
      .limit(MAX_RECIPIENTS + 1)
      .getRawMany<Recipient>();
    if (cardIds) {
      found(recipients.length === new Set(cardIds).size, 'card');
    }
    if (recipients.length > MAX_RECIPIENTS) {
      throw new ApiError('invalid_request', TOO_MANY_RECIPIENTS);
    }
    if (recipients.length === 0) {
      throw new ApiError(
        'invalid_request',
        'No customer matches this selection. Widen it.',
      );
    }
    return recipients;
  }
}
