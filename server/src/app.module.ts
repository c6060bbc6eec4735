import {Module, type DynamicModule} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {AccessModule} from './access/access.module';
import {AuthModule} from './auth/auth.module';
import {BranchesModule} from './branches/branches.module';
import {BusinessesModule} from './businesses/businesses.module';
import {CardsModule} from './cards/cards.module';
import {CLOCK, systemClock, type Clock} from './clock';
import type {Config} from './config/readConfig';
import {poolOptions} from './database/dataSourceOptions';
import {DevicesModule} from './devices/devices.module';
import {EventsModule} from './events/events.module';
import {HealthModule} from './health/health.module';
import {LOG, type Log} from './log';
import {MAILER, type Mailer} from './mail/Mailer';
import {MessagesModule} from './messages/messages.module';
import {PassesModule} from './passes/passes.module';
import {
  PASS_NOTIFIER_FACTORY,
  type PassNotifierFactory,
} from './passes/PassNotifier';
import {ProgramsModule} from './programs/programs.module';
import {StaffModule} from './staff/staff.module';
import {StatsModule} from './stats/stats.module';
import {SyncModule} from './sync/sync.module';

export interface ServerOptions {
  config: Config;
  /** Without one, passes stay due and messages are refused. */
  passNotifier?: PassNotifierFactory;
  /** Without one, reset codes are refused. */
  mailer?: Mailer;
  clock?: Clock;
}

@Module({
  imports: [
    AccessModule,
    AuthModule,
    BranchesModule,
    BusinessesModule,
    CardsModule,
    DevicesModule,
    EventsModule,
    HealthModule,
    MessagesModule,
    PassesModule,
    ProgramsModule,
    StaffModule,
    StatsModule,
    SyncModule,
  ],
})
export class AppModule {
  static forRoot(options: ServerOptions, log: Log): DynamicModule {
    const handedIn = [
      {provide: CLOCK, useValue: options.clock ?? systemClock},
      {provide: LOG, useValue: log},
      {provide: MAILER, useValue: options.mailer ?? null},
      {provide: PASS_NOTIFIER_FACTORY, useValue: options.passNotifier ?? null},
    ];
    return {
      module: AppModule,
      global: true,
      imports: [TypeOrmModule.forRoot(poolOptions(options.config))],
      providers: handedIn,
      exports: handedIn,
    };
  }
}
