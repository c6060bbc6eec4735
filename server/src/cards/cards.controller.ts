import {pageSchema, type Page} from '@countermark/contract';
import {
  cardChangeSchema,
  cardRecordSchema,
  newCardsReplySchema,
  newCardsSchema,
  type CardChange,
  type CardRecord,
  type NewCards,
  type NewCardsReply,
} from '@countermark/contract/owner';
import {Body, Controller, Get, HttpStatus, Patch, Post} from '@nestjs/common';
import {Access, Caller, type OwnerCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {IdParam, PagingQuery, type Paging} from '../http/parameters';
import {CardsService} from './cards.service';

@Controller('owner/cards')
@Access('ownerToken')
export class CardsController {
  constructor(private readonly cards: CardsService) {}

  @Post()
  @Replies(newCardsReplySchema, 'The new cards, in order', HttpStatus.CREATED)
  async add(
    @Caller() owner: OwnerCaller,
    @Body({schema: newCardsSchema}) {cards}: NewCards,
  ): Promise<NewCardsReply> {
    return {cards: await this.cards.add(owner.businessId, cards)};
  }

  @Get()
  @Replies(pageSchema(cardRecordSchema), 'A page of cards, by first name')
  list(
    @Caller() owner: OwnerCaller,
    @PagingQuery() {cursor}: Paging,
  ): Promise<Page<CardRecord>> {
    return this.cards.list(owner.businessId, cursor);
  }

  @Get(':id')
  @Replies(cardRecordSchema, 'The card, with its push token')
  get(
    @Caller() owner: OwnerCaller,
    @IdParam() id: string,
  ): Promise<CardRecord> {
    return this.cards.get(owner.businessId, id);
  }

  @Patch(':id')
  @Replies(cardRecordSchema, 'The changed card')
  change(
    @Caller() owner: OwnerCaller,
    @IdParam() id: string,
    @Body({schema: cardChangeSchema}) change: CardChange,
  ): Promise<CardRecord> {
    return this.cards.change(owner.businessId, id, change);
  }
}
