import {Module} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {createCardFinder} from './createCardFinder';
import {
  PASS_NOTIFIER,
  PASS_NOTIFIER_FACTORY,
  type PassNotifierFactory,
} from './PassNotifier';
import {PassUpdateWorker} from './passUpdate.worker';

@Module({
  providers: [
    {
      provide: PASS_NOTIFIER,
      inject: [PASS_NOTIFIER_FACTORY, EntityManager],
      useFactory: (create: PassNotifierFactory | null, db: EntityManager) =>
        create && create({findCard: createCardFinder(db)}),
    },
    PassUpdateWorker,
  ],
  exports: [PASS_NOTIFIER],
})
export class PassesModule {}
