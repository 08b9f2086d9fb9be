// All of a process's connections to one PostgreSQL server, from their start until any fault.
import { EventEmitter } from 'node:events';
import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import pg from 'pg';
import { borrow, types, type Connection, type Pace } from './driver';
import { createHeartbeat } from './heartbeat';
import { createLifeline } from './lifeline';
import { asUnavailable, DatabaseUnavailable } from './outage';
import { DEADLINES, endOldSessions, requireFit, requireOwnSessions, setUpSession } from './session';

/** A node gives up on a server quickly, a command is patient, and a reader takes a standby too. */
export type Role = 'node' | 'command' | 'reader';

const SILENCE_MS: Record<Role, number> = {
  node: 3 * SECOND_MS,
  command: 30 * SECOND_MS,
  reader: 30 * SECOND_MS,
};
const BEAT_EVERY_MS = SECOND_MS;
/** How long after its own deadline for a statement the server has to say so. */
const GRACE_MS = 2 * SECOND_MS;

/** Of one process. One listens, two are for patient work, and the rest are for requests. */
export const MIN_CONNECTIONS = 8;
const MAX_CONNECTIONS = 15;
const PATIENT_CONNECTIONS = 2;

const poolSizeOf = (pace: Pace, connections = MAX_CONNECTIONS): pg.PoolConfig =>
  pace === 'patient'
    ? { max: PATIENT_CONNECTIONS, idleTimeoutMillis: 5 * SECOND_MS }
    : {
        max: Math.min(connections, MAX_CONNECTIONS) - PATIENT_CONNECTIONS - 1,
        idleTimeoutMillis: 5 * MINUTE_MS,
      };

export interface LinkOptions {
  role: Role;
  connections?: number;
  /** This process's `application_name`. */
  name: string;
  onNotification(channel: string, payload: string): void;
}

export interface Link {
  lost: Promise<DatabaseUnavailable>;
  connect(pace: Pace): Promise<Connection>;
  listen(channel: string): Promise<unknown>;
  close(): Promise<void>;
}

const ignore = (): void => {};

export async function openLink(url: string, options: LinkOptions): Promise<Link> {
  const { role, name } = options;
  const writes = role !== 'reader';
  const line = createLifeline();
  const cut = (error: unknown): void => line.cut(asUnavailable(error));
  const promptly = <Answer>(answer: Promise<Answer>): Promise<Answer> =>
    line.guard(answer, SILENCE_MS[role]);

  const config = { connectionString: url, types, stream: () => line.hold(new Socket()) };
  const listener = new pg.Client(config).on('error', cut);
  const listen = (channel: string): Promise<unknown> =>
    promptly(listener.query(`LISTEN ${pg.escapeIdentifier(channel)}`));
  const beats = new EventEmitter();
  const heartbeat = createHeartbeat(beats);
  listener.on('notification', ({ channel, payload = '' }) => {
    if (!beats.emit(channel)) options.onNotification(channel, payload);
  });
  let server: string;

  async function setUpPooled(client: pg.ClientBase, pace: Pace): Promise<void> {
    // Its query or its pool reports a lost connection. Unheard, the event would end the process.
    client.on('error', ignore);
    const session = await setUpSession(client, name, pace);
    try {
      requireFit(session, writes);
      if (session.server !== server) throw new Error('Its address now leads to another server.');
    } catch (error) {
      cut(error);
      throw error;
    }
  }

  const poolFor = (pace: Pace): pg.Pool =>
    new pg.Pool({
      ...config,
      ...poolSizeOf(pace, options.connections),
      connectionTimeoutMillis: DEADLINES[pace].poolMs,
      onConnect: (client) => setUpPooled(client, pace),
    }).on('error', ignore);
  const pools = { prompt: poolFor('prompt'), patient: poolFor('patient') };
  let poolsEnded: Promise<unknown> | undefined;
  const endPools = (): Promise<unknown> =>
    (poolsEnded ??= Promise.all([pools.prompt.end(), pools.patient.end()]));
  void line.lost.then(endPools);

  function requireRightClock(): void {
    const fault = heartbeat.clockFault();
    if (!fault) return;
    cut(fault);
    throw fault;
  }

  /** It takes the way that payments take, unless it would have to queue behind them. */
  async function pulse(): Promise<void> {
    if (!writes) return void (await promptly(listener.query('SELECT')));
    const { prompt } = pools;
    await promptly(heartbeat.beat(prompt.idleCount > prompt.waitingCount ? prompt : listener));
    requireRightClock();
  }

  async function start(): Promise<void> {
    await promptly(listener.connect());
    await promptly(endOldSessions(listener, name));
    const witness = new pg.Client(config).on('error', ignore);
    await promptly(witness.connect());
    await promptly(requireOwnSessions(listener, witness));
    await promptly(witness.end());
    const session = await promptly(setUpSession(listener, name, 'prompt'));
    requireFit(session, writes);
    server = session.server;
    if (writes) await listen(heartbeat.channel);
    await pulse();
  }

  async function keepPulse(): Promise<never> {
    for (;;) {
      await line.guard(sleep(BEAT_EVERY_MS, undefined, { ref: false }));
      await pulse();
    }
  }

  await start().catch(async (error: unknown) => {
    cut(error);
    throw await line.lost;
  });
  keepPulse().catch(cut);

  return {
    lost: line.lost,
    listen,
    async connect(pace) {
      requireRightClock();
      return borrow(pools[pace], line, DEADLINES[pace].statementMs + GRACE_MS);
    },
    async close() {
      await promptly(endPools().then(() => listener.end())).catch(ignore);
      line.cut(new DatabaseUnavailable('This process is stopping.'));
    },
  };
}
