import { userInfo } from 'node:os';

import { Client, defaults } from 'pg';

// For a URL without a host or a user, use the local server's socket and the OS user, as the Go driver does.
defaults.host = process.platform === 'linux' ? '/var/run/postgresql' : '/tmp';
defaults.user = userInfo().username;

export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runSql(databaseName, sql, values?) {
  const client = new Client({ connectionString: getDatabaseUrl(databaseName) });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
