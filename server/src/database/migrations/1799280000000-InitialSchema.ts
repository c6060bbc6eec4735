import type {MigrationInterface, QueryRunner} from 'typeorm';

export class InitialSchema1799280000000 implements MigrationInterface {
  name = 'InitialSchema1799280000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE businesses (
        "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "name" text NOT NULL,
        "timezone" text NOT NULL,
        "createdAt" timestamptz NOT NULL
      );

      CREATE TABLE branches (
        "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "businessId" uuid NOT NULL REFERENCES businesses,
        "name" text NOT NULL
      );
      CREATE INDEX branches_by_business ON branches ("businessId");

      CREATE TABLE programs (
        "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "businessId" uuid NOT NULL REFERENCES businesses,
        "name" text NOT NULL,
        "stampsRequired" integer NOT NULL,
        "rewardTitle" text NOT NULL,
        "deactivatedAt" timestamptz
      );
      CREATE INDEX programs_by_business ON programs ("businessId");

      CREATE TABLE staff_members (
        "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "businessId" uuid NOT NULL REFERENCES businesses,
        "displayName" text NOT NULL,
        "role" text NOT NULL,
        "pinHash" text NOT NULL,
        "pinLength" integer NOT NULL,
        "deactivatedAt" timestamptz
      );
      CREATE INDEX staff_members_by_business ON staff_members ("businessId");

      CREATE TABLE owner_accounts (
        "staffId" uuid PRIMARY KEY REFERENCES staff_members,
        "email" text NOT NULL,
        "passwordHash" text NOT NULL,
        "resetCodeHash" text,
        "resetExpiresAt" timestamptz,
        "resetTriesLeft" integer NOT NULL
      );
      CREATE UNIQUE INDEX owner_accounts_by_email ON owner_accounts ("email");

      CREATE TABLE owner_tokens (
        "tokenHash" text PRIMARY KEY,
        "staffId" uuid NOT NULL REFERENCES staff_members,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX owner_tokens_by_staff ON owner_tokens ("staffId");

      CREATE TABLE attempt_counters (
        "key" text PRIMARY KEY,
        "attempts" integer NOT NULL,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX attempt_counters_by_expiry ON attempt_counters ("expiresAt");

      CREATE TABLE devices (
        "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "businessId" uuid NOT NULL REFERENCES businesses,
        "branchId" uuid REFERENCES branches,
        "name" text NOT NULL,
        "secretHash" text NOT NULL,
        "status" text NOT NULL,
        "lastSeenAt" timestamptz NOT NULL
      );
      CREATE INDEX devices_by_business ON devices ("businessId");

      CREATE TABLE cards (
        "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "businessId" uuid NOT NULL REFERENCES businesses,
        "programId" uuid NOT NULL REFERENCES programs,
        "serial" text NOT NULL,
        "serialKey" text NOT NULL,
        "customerFirstName" text NOT NULL,
        "stampCount" integer NOT NULL DEFAULT 0,
        "pendingRewards" integer NOT NULL DEFAULT 0,
        "rewardsRedeemed" integer NOT NULL DEFAULT 0,
        "version" integer NOT NULL DEFAULT 0,
        "createdAt" timestamptz NOT NULL,
        "passPushToken" text,
        "passVersion" integer NOT NULL DEFAULT 0,
        "passFailures" integer NOT NULL DEFAULT 0,
        "passNotBefore" timestamptz NOT NULL,
        CONSTRAINT cards_counts_not_negative
          CHECK ("stampCount" >= 0 AND "pendingRewards" >= 0 AND "rewardsRedeemed" >= 0)
      );
      CREATE UNIQUE INDEX cards_by_serial ON cards ("businessId", "serialKey");
      CREATE INDEX cards_by_name ON cards ("businessId", "customerFirstName", "id");
      CREATE INDEX cards_by_age ON cards ("businessId", "createdAt");
      CREATE INDEX cards_with_pass_due ON cards ("passNotBefore")
        WHERE "version" > "passVersion" AND "passPushToken" IS NOT NULL;

      CREATE TABLE stamp_events (
        "id" uuid NOT NULL,
        "businessId" uuid NOT NULL,
        "seq" bigserial NOT NULL,
        "cardId" uuid REFERENCES cards,
        "cardSerial" text NOT NULL,
        "type" text NOT NULL,
        "delta" integer NOT NULL,
        "reason" text,
        "staffId" uuid NOT NULL,
        "deviceId" uuid NOT NULL,
        "branchId" uuid,
        "occurredAt" timestamptz NOT NULL,
        "receivedAt" timestamptz NOT NULL,
        "countedAt" timestamptz NOT NULL,
        "rejectCode" text,
        "cardAfter" json,
        PRIMARY KEY ("id", "businessId")
      );
      CREATE INDEX stamp_events_by_card ON stamp_events ("cardId", "seq");
      CREATE INDEX stamp_events_by_time ON stamp_events ("businessId", "countedAt", "seq");
      CREATE INDEX stamp_events_by_rare_type ON stamp_events ("businessId", "type", "countedAt", "seq")
        WHERE type <> 'stamp';

      CREATE TABLE messages (
        "seq" serial PRIMARY KEY,
        "id" uuid NOT NULL,
        "businessId" uuid NOT NULL REFERENCES businesses,
        "text" text NOT NULL,
        "filter" jsonb NOT NULL,
        "authorId" uuid NOT NULL REFERENCES staff_members,
        "createdAt" timestamptz NOT NULL,
        "recipientCount" integer NOT NULL,
        "sentCount" integer NOT NULL,
        "skippedCount" integer NOT NULL,
        "failedCount" integer NOT NULL
      );
      CREATE UNIQUE INDEX messages_by_id ON messages ("businessId", "id");
      CREATE INDEX messages_by_age ON messages ("businessId", "seq");

      CREATE TABLE deliveries (
        "messageSeq" integer NOT NULL REFERENCES messages,
        "cardId" uuid NOT NULL REFERENCES cards,
        "status" text NOT NULL,
        "sentAt" timestamptz,
        PRIMARY KEY ("messageSeq", "cardId")
      );
      CREATE INDEX deliveries_reserved ON deliveries ("messageSeq") WHERE status = 'reserved';
      CREATE INDEX deliveries_sending ON deliveries ("sentAt") WHERE status = 'sending';
      CREATE INDEX deliveries_toward_limit ON deliveries ("cardId", "sentAt")
        WHERE status NOT IN ('skipped_rate', 'failed');
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE deliveries, messages, stamp_events, cards, devices, attempt_counters,
        owner_tokens, owner_accounts, staff_members, programs, branches, businesses
    `);
  }
}
