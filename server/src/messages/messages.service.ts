import {setTimeout as sleep} from 'node:timers/promises';
import {
  ApiError,
  type Message,
  type NewMessage,
  type Page,
} from '@countermark/contract';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager, LessThan, type SelectQueryBuilder} from 'typeorm';
import type {StaffCaller} from '../access/access';
import {BusinessesService} from '../businesses/businesses.service';
import {SECOND_MS} from '../clock';
import {takeLock} from '../database/advisoryLock';
import {
  findCursorRow,
  mapPage,
  PAGE_QUERY_LIMIT,
  toPage,
} from '../database/paging';
import {PASS_NOTIFIER, type PassNotifier} from '../passes/PassNotifier';
import {AudienceService, type Recipient} from './audience.service';
import {findBlockedCards} from './blockedCards';
import type {DeliveryStatus} from './delivery.entity';
import {DeliveryWorker} from './delivery.worker';
import {MessageEntity} from './message.entity';

// Leaves room inside the phone's 15 s timeout.
const REPLY_WITHIN_MS = 10 * SECOND_MS;
const PROGRESS_CHECK_MS = 50;

const INSERT_DELIVERIES = `
  INSERT INTO deliveries ("messageSeq", "cardId", status)
  SELECT $1, * FROM unnest($2::uuid[], $3::text[]) ORDER BY 2`;

function toMessage(message: MessageEntity): Message {
  const {id, text, recipientCount, sentCount, skippedCount, failedCount} =
    message;
  return {
    id,
    authorName: message.author.displayName,
    text,
    createdAt: message.createdAt.toISOString(),
    sentCount,
    skippedCount,
    failedCount,
    pendingCount: recipientCount - sentCount - skippedCount - failedCount,
  };
}

function firstStatus(
  {cardId, hasPass}: Recipient,
  blocked: Map<string, Date>,
): DeliveryStatus {
  if (!hasPass) {
    return 'failed';
  }
  return blocked.has(cardId) ? 'skipped_rate' : 'reserved';
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly db: EntityManager,
    private readonly businesses: BusinessesService,
    private readonly audience: AudienceService,
    private readonly worker: DeliveryWorker,
    @Inject(PASS_NOTIFIER) private readonly notifier: PassNotifier | null,
  ) {}

  /** A known id sends nothing more, whatever comes with it, and gets the stored message with its counts so far. */
  async send(author: StaffCaller, message: NewMessage): Promise<Message> {
    const {businessId} = author;
    const {id} = message;
    const deadline = AbortSignal.timeout(REPLY_WITHIN_MS);
    await this.db.transaction(async transaction => {
      // One lock for the business: locking the cards instead would hold up stamps.
      await takeLock(transaction, `messages:${businessId}`);
      if (!(await transaction.existsBy(MessageEntity, {businessId, id}))) {
        await this.reserve(transaction, author, message);
      }
    });
    this.worker.wake();

    for (;;) {
      const sent = toMessage(
        await this.messagesOf(businessId).andWhere({id}).getOneOrFail(),
      );
      if (
        sent.pendingCount === 0 ||
        deadline.aborted ||
        !this.worker.isRunning
      ) {
        return sent;
      }
      await sleep(PROGRESS_CHECK_MS);
    }
  }

  async history(businessId: string, cursor?: string): Promise<Page<Message>> {
    const last = await findCursorRow(cursor, id =>
      this.db.findOneBy(MessageEntity, {businessId, id}),
    );
    const page = this.messagesOf(businessId)
      .orderBy('message.seq', 'DESC')
      .limit(PAGE_QUERY_LIMIT);
    if (last) {
      page.andWhere({seq: LessThan(last.seq)});
    }
    return mapPage(toPage(await page.getMany()), toMessage);
  }

  private async reserve(
    transaction: EntityManager,
    {businessId, staffId}: StaffCaller,
    message: NewMessage,
  ): Promise<void> {
    if (!this.notifier) {
      throw new ApiError(
        'notifier_missing',
        'Messages are not set up. Ask whoever runs the server to connect it to your wallet passes.',
      );
    }
    const recipients = await this.audience.recipients(
      transaction,
      businessId,
      message,
    );
    const cardIds = recipients.map(({cardId}) => cardId);
    const time = await this.businesses.time(businessId, transaction);
    const blocked = await findBlockedCards(transaction, cardIds, time);
    const statuses = recipients.map(card => firstStatus(card, blocked));
    const {seq} = await transaction.save(MessageEntity, {
      businessId,
      id: message.id,
      text: message.text,
      filter: message.filter,
      authorId: staffId,
      createdAt: time.now,
      recipientCount: recipients.length,
      sentCount: 0,
      skippedCount: statuses.filter(status => status === 'skipped_rate').length,
      failedCount: statuses.filter(status => status === 'failed').length,
    });
    await transaction.query(INSERT_DELIVERIES, [seq, cardIds, statuses]);
  }

  private messagesOf(businessId: string): SelectQueryBuilder<MessageEntity> {
    return this.db
      .createQueryBuilder(MessageEntity, 'message')
      .innerJoinAndSelect('message.author', 'author')
      .where({businessId});
  }
}
