import { readFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { z } from 'zod';

export interface Settings {
  databaseUrl: string;
  /** Connections for requests. The job queue and the listener take a few more. */
  databasePoolSize: number;
  tokenSecret: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  tls?: { cert: string; key: string };
  /** The addresses or subnets of the proxies that end HTTPS in front of the server. */
  trustedProxies?: string[];
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

const must = (rule: string) => ({
  error: ({ input }: { input?: unknown }) => (input === undefined ? 'is not set' : `must ${rule}`),
});

const wholeNumber = (min: number, max: number) => {
  const rule = must(`be a whole number from ${min} to ${max}`);
  return z.string(rule).transform(Number).pipe(z.int(rule).min(min).max(max));
};

const fileText = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    context.addIssue(`names a file that cannot be read: ${path}`);
    return z.NEVER;
  }
});

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  must('list addresses, subnets, "loopback" or "uniquelocal", with commas between'),
);

const databaseSchema = z.object({
  DATABASE_URL: z
    .string(must('be a postgres:// address'))
    .regex(/^postgres(ql)?:\/\//, { abort: true })
    // An address for a socket file has a user and no host, which pg accepts.
    .refine(
      (url) => URL.canParse(url.replace('@/', '@host/')),
      'cannot be read. Percent-encode any / ? or # in its password',
    ),
});

const environmentSchema = databaseSchema.extend({
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
  TOKEN_SECRET: z.string(must('be at least 32 characters long')).min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...must('be an smtp:// or smtps:// address') }),
  MAIL_FROM: z.string().default(() => `Sunberth <no-reply@${hostname()}>`),
  HOST: z.string().optional(),
  PORT: wholeNumber(0, 65_535),
  TLS_CERT_FILE: fileText.optional(),
  TLS_KEY_FILE: fileText.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxySchema))
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      must('be debug, info, warn, error or silent'),
    )
    .default('info'),
});

function parse<S extends z.ZodType>(schema: S, environment: Environment): z.output<S> {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Error(lines.join('\n'));
}

export const readDatabaseUrl = (environment: Environment) =>
  parse(databaseSchema, environment).DATABASE_URL;

const isLoopback = (host: string) => /^(localhost|::1|127(\.\d+){3})$/.test(host);

/** Throws an error that names each setting that is missing or wrong. */
export function readSettings(environment: Environment): Settings {
  const given = parse(environmentSchema, environment);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = given;
  if (!cert !== !key) throw new Error('Set both TLS_CERT_FILE and TLS_KEY_FILE.');

  const encrypted = Boolean(cert || given.TRUST_PROXY);
  const host = given.HOST ?? (encrypted ? '0.0.0.0' : '127.0.0.1');
  if (!encrypted && !isLoopback(host)) {
    throw new Error(
      `HOST ${host} would serve plain HTTP to the network. Set TLS_CERT_FILE and TLS_KEY_FILE, ` +
        'or TRUST_PROXY if a proxy ends HTTPS.',
    );
  }
  return {
    databaseUrl: given.DATABASE_URL,
    databasePoolSize: given.DATABASE_POOL_SIZE,
    tokenSecret: given.TOKEN_SECRET,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    host,
    port: given.PORT,
    tls: cert && key ? { cert, key } : undefined,
    trustedProxies: given.TRUST_PROXY,
    logLevel: given.LOG_LEVEL,
  };
}
