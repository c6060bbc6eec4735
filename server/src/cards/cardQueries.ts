import type {Page} from '@countermark/contract';
import type {EntityManager, SelectQueryBuilder} from 'typeorm';
import {findCursorRow, PAGE_QUERY_LIMIT, toPage} from '../database/paging';
import {CardEntity} from './card.entity';

export type CardQuery = SelectQueryBuilder<CardEntity>;

export function cardsOf(db: EntityManager, businessId: string): CardQuery {
  return db.createQueryBuilder(CardEntity, 'card').where({businessId});
}

export async function pageByName(
  cards: CardQuery,
  businessId: string,
  cursor: string | undefined,
): Promise<Page<CardEntity>> {
  const last = await findCursorRow(cursor, id =>
    cards.dataSource.manager.findOneBy(CardEntity, {businessId, id}),
  );
  const page = cards
    .clone()
    .orderBy({'card.customerFirstName': 'ASC', 'card.id': 'ASC'})
    .limit(PAGE_QUERY_LIMIT);
  if (last) {
    page.andWhere('(card.customerFirstName, card.id) > (:lastName, :lastId)', {
      lastName: last.customerFirstName,
      lastId: last.id,
    });
  }
  return toPage(await page.getMany());
}
