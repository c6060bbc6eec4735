import {z} from 'zod';
import {describeIssues} from '../describeIssues';
import {SetupError} from './SetupError';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface SmtpSettings {
  url: string;
  from: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  trustedProxies: string[];
  logLevel: (typeof LOG_LEVELS)[number];
  smtp?: SmtpSettings;
  passNotifierModule?: string;
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const hint = `Use a whole number from ${min} to ${max}.`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'Set it to postgres://user:password@host:5432/database.',
    }),
    DATABASE_POOL_SIZE: wholeNumber(2, 100).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65535).default(3000),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .refine(
        proxies => proxies.every(proxy => proxySchema.safeParse(proxy).success),
        'List IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
      )
      .default([]),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `Use one of ${LOG_LEVELS.join(', ')}.`))
      .default('info'),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'Use the form smtps://user:password@host:465.',
      })
      .optional(),
    MAIL_FROM: z
      .string()
      .includes('@', 'Use an address such as Shop <cards@example.com>.')
      .optional(),
    PASS_NOTIFIER_MODULE: z.string().optional(),
  })
  .refine(
    ({SMTP_URL, MAIL_FROM}) => !SMTP_URL === !MAIL_FROM,
    'Set both SMTP_URL and MAIL_FROM, or neither.',
  );

/** Throws a SetupError that names each wrong setting, and never its value. A blank setting is an unset one. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const {data, error} = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (error) {
    throw new SetupError(`Check the settings. ${describeIssues(error.issues)}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    smtp:
      data.SMTP_URL && data.MAIL_FROM
        ? {url: data.SMTP_URL, from: data.MAIL_FROM}
        : undefined,
    passNotifierModule: data.PASS_NOTIFIER_MODULE,
  };
}
