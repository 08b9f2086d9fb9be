// Stands between the server and its database, and plays the faults of the network between them.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { z } from 'zod';
import { RelayedConnection } from './connection';

/** `silent` takes connections and carries nothing. `down` closes them. */
export const DatabaseState = z.enum(['ok', 'read_only', 'silent', 'down']);
export type DatabaseState = z.infer<typeof DatabaseState>;

export const Cut = z.strictObject({
  connections: z.enum(['all', 'listening']).default('all'),
  /** Waits until a message with this text has reached the database, so that its reply is lost. */
  after: z.string().min(1).max(200).optional(),
});

export interface Address {
  host: string;
  port: number;
}

export interface Relay {
  state(): DatabaseState;
  play(state: DatabaseState): void;
  /** Stops carrying open connections without closing them, as a failover does. New ones work. */
  cut(how?: z.input<typeof Cut>): void;
  /** Gives the server's end of a connection, for the database's end. */
  carry(database: Duplex): Duplex;
  /** Takes connections on a loopback port, and carries each to wherever `target` then says. */
  listen(target: () => Address): Promise<Address>;
  close(): void;
}

export function createRelay(): Relay {
  const connections = new Set<RelayedConnection>();
  const entrances: ReturnType<typeof createServer>[] = [];
  let state: DatabaseState = 'ok';
  let awaitedCut: z.input<typeof Cut> | undefined;

  function cut(how: z.input<typeof Cut> = {}): void {
    awaitedCut = how.after ? how : undefined;
    if (awaitedCut) return;
    for (const connection of connections) {
      if (how.connections !== 'listening' || connection.isListening) connection.silence();
    }
  }

  function applyState(connection: RelayedConnection): void {
    if (state === 'silent') connection.silence();
    if (state === 'down') connection.hangUp();
  }

  function carry(database: Duplex): Duplex {
    const connection = new RelayedConnection(database, {
      isReadOnly: () => state === 'read_only',
      onCarried(message) {
        if (awaitedCut?.after && message.includes(awaitedCut.after)) {
          cut({ connections: awaitedCut.connections });
        }
      },
    });
    connections.add(connection);
    void connection.gone.then(() => connections.delete(connection));
    applyState(connection);
    return connection;
  }

  return {
    state: () => state,
    play(next) {
      state = next;
      connections.forEach(applyState);
    },
    cut,
    carry,
    async listen(target) {
      const entrance = createServer({ noDelay: true }, (client) => {
        const connection = carry(connect({ ...target(), noDelay: true }));
        client.on('error', () => client.destroy()).on('close', () => connection.destroy());
        connection.on('close', () => client.destroySoon());
        client.pipe(connection).pipe(client);
      });
      entrances.push(entrance);
      await once(entrance.listen(0, '127.0.0.1'), 'listening');
      return { host: '127.0.0.1', port: (entrance.address() as AddressInfo).port };
    },
    close() {
      for (const entrance of entrances) entrance.close();
      for (const connection of connections) connection.hangUp();
    },
  };
}
