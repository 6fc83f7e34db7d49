import {z} from 'zod';

const databaseSchema = z.object({
  DATABASE_URL: z
    .string(
      'must be a PostgreSQL URL, such as postgres://USER:PASSWORD@HOST:5432/sukat',
    )
    .regex(/^postgres(ql)?:\/\//),
});

const serverSchema = databaseSchema.extend({
  PORT: z.coerce
    .number('must be an integer from 1 to 65535')
    .int()
    .min(1)
    .max(65535)
    .default(3000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an http or https URL without a query or fragment',
    })
    .regex(/^[^?#]+$/)
    .optional(),
});

export interface ServerConfig {
  databaseUrl: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
}

function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
}

export function readDatabaseUrl(environment = process.env): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readServerConfig(environment = process.env): ServerConfig {
  const {DATABASE_URL, PORT, PUBLIC_URL} = parseEnvironment(
    serverSchema,
    environment,
  );
  const publicUrl = new URL(PUBLIC_URL ?? `http://localhost:${PORT}`);
  return {
    databaseUrl: DATABASE_URL,
    port: PORT,
    publicUrl: publicUrl.href.replace(/\/+$/, ''),
  };
}
