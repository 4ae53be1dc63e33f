import { api, API_VERSION_HEADER, type SignedIn, type User } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { openSignIn } from '@/server/src/accounts/signIns';
import { ensureUser } from '@/server/src/accounts/users';
import { startTestServer, TestClock, type TestServer } from '@/server/src/testing/server';
import { createClient, type Call } from '@/services/client/createClient';

import { requestOf, responseOf, type Reply, type Request } from './network';
import { Timeline } from './Timeline';

export const SERVER_URL = 'http://club.test';

const agent = new Agent({ keepAlive: true });

/** The real server, and the time that it shares with the test's phones. */
export class World {
  time = this.newTimeline();
  server!: TestServer;
  /** Sees what the server really answered, whatever became of the answer. */
  onAnswer = (_request: Request, _reply: Reply): void => {};
  /** Sees each live message that the server sends to a club. */
  onClubMessage = (_clubId: string, _name: string, _message: unknown): void => {};
  private people = 0;

  /** Without a folder the database is in memory, and a restart loses it. */
  constructor(
    private readonly folder?: string,
    readonly clock = new TestClock(),
  ) {}

  newTimeline(): Timeline {
    return (this.time = new Timeline((ms) => this.clock.advance(ms)));
  }

  async start(): Promise<this> {
    const env = {
      REQUESTS_PER_MINUTE: '1000000000',
      ...(this.folder && { DATA_DIR: this.folder }),
    };
    this.server = await startTestServer({ env, clock: this.clock });
    // Surviving a crash is the subject of the server's own tests; here a flush only costs time.
    if (this.folder) await sql`pragma synchronous = off`.execute(this.server.context.db);
    this.server.context.live.toClub = (clubId) => ({
      emit: (name, ...[message]) => this.onClubMessage(clubId, name, structuredClone(message)),
    });
    return this;
  }

  async restart(): Promise<void> {
    await this.server.close();
    await this.start();
  }

  /** Gives the way to restore the backup. */
  async backUp(): Promise<() => Promise<void>> {
    const backup = join(this.folder!, `${randomUUID()}.sqlite`);
    await sql`vacuum into ${backup}`.execute(this.server.context.db);
    return async () => {
      await this.server.close();
      copyFileSync(backup, this.server.context.settings.databaseFile);
      await this.start();
    };
  }

  newUser(name: string, email = `${++this.people}@example.org`): Promise<User> {
    return ensureUser(this.server.context, { email }, name);
  }

  signIn(user: User): Promise<SignedIn> {
    return openSignIn(this.server.context, user);
  }

  /** Calls as that user, from a device of their own, over a faultless network. */
  async as(user: User): Promise<Call> {
    const { token } = await this.signIn(user);
    const client = createClient(async (config) =>
      responseOf(config, await this.deliver(requestOf(config))),
    );
    return client.callAs({ serverUrl: SERVER_URL, token, deviceId: randomUUID() });
  }

  async serverCopy(user: User, id: string) {
    return (await this.as(user))(api.getMatch, { params: { id } });
  }

  async deliver(sent: Request): Promise<Reply> {
    const { method, path, headers, body } = sent;
    const reply = await new Promise<Reply>((resolve, reject) => {
      request(this.server.url + path, { method, headers, agent }, async (response) => {
        const type = response.headers['content-type'] ?? '';
        const apiVersion = response.headers[API_VERSION_HEADER] as string;
        resolve({ status: response.statusCode ?? 0, type, apiVersion, body: await text(response) });
      })
        .on('error', reject)
        .end(body);
    });
    this.onAnswer(sent, reply);
    return reply;
  }
}
