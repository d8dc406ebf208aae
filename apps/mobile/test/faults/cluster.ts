import { execFileSync, spawn } from 'node:child_process';
import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getDatabaseUrl, runSql } from '../database';
import { waitUntil } from './waitUntil';

const INSTANCE_COUNT = 2;
const SESSION_LIFETIME_SEC = 24 * 60 * 60;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Two processes of the production binary on one new database and one blob directory, on loopback. */
export class Cluster {
  readonly ports = [];
  private readonly processes = [];
  private readonly databaseName = `awning_faults_${randomUUID().replaceAll('-', '')}`;
  private readonly workDirectory = mkdtempSync(join(tmpdir(), 'awning-faults-'));
  private readonly jwtSecret = randomUUID();

  async start() {
    execFileSync('go', ['build', '-o', join(this.workDirectory, 'awning'), './cmd/awning'], {
      cwd: join(__dirname, '../../../server'),
    });
    await runSql('postgres', `CREATE DATABASE ${this.databaseName}`);
    for (let index = 0; index < INSTANCE_COUNT; index++) {
      this.ports[index] = await findFreePort();
      await this.startInstance(index);
    }
  }

  async stop() {
    await Promise.all(this.processes.map((_process, index) => this.killInstance(index)));
    await runSql('postgres', `DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`);
    rmSync(this.workDirectory, { recursive: true });
  }

  async startInstance(index) {
    const address = `127.0.0.1:${this.ports[index]}`;
    this.processes[index] = spawn(join(this.workDirectory, 'awning'), ['serve'], {
      stdio: 'ignore',
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(this.databaseName),
        LISTEN_ADDRESS: address,
        JWT_SECRET: this.jwtSecret,
        SMTP_URL: 'smtp://127.0.0.1:1?tls=none',
        MAIL_FROM: 'faults@test.example',
        STORAGE_DIRECTORY: join(this.workDirectory, 'blobs'),
        TMPDIR: this.workDirectory,
      },
    });
    await waitUntil(`instance ${index} is healthy`, async () =>
      expect((await fetch(`http://${address}/healthz`)).ok).toBe(true),
    );
  }

  async killInstance(index) {
    const child = this.processes[index];
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  cutDatabaseConnections() {
    return runSql('postgres', 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      this.databaseName,
    ]);
  }

  query(sql) {
    return runSql(this.databaseName, sql);
  }

  /** Creates a user with a login session and returns its token, because the production binary only mails codes. */
  async createUser() {
    const [userId, sessionId] = [randomUUID(), randomUUID()];
    const expiresAtSec = Math.floor(Date.now() / 1000) + SESSION_LIFETIME_SEC;
    await runSql(this.databaseName, 'INSERT INTO users (id, email, created_at) VALUES ($1, $2, now())', [
      userId,
      `${userId}@test.example`,
    ]);
    await runSql(
      this.databaseName,
      'INSERT INTO login_sessions (id, user_id, expires_at) VALUES ($1, $2, to_timestamp($3))',
      [sessionId, userId, expiresAtSec],
    );
    const content = [{ alg: 'HS256' }, { jti: sessionId, exp: expiresAtSec }]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    return `${content}.${createHmac('sha256', this.jwtSecret).update(content).digest('base64url')}`;
  }
}
