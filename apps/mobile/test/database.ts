import { userInfo } from 'node:os';

import { Client } from 'pg';

export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runSql(databaseName, sql, values?) {
  // Without DATABASE_URL, use the local server's socket as the Go driver does.
  const localServer = {
    host: process.env.PGHOST ?? (process.platform === 'linux' ? '/var/run/postgresql' : '/tmp'),
    user: userInfo().username,
    database: databaseName,
  };
  const client = new Client(
    process.env.DATABASE_URL ? { connectionString: getDatabaseUrl(databaseName) } : localServer,
  );
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
