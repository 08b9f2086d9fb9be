import { Duplex } from 'node:stream';

/** PostgreSQL's ReadyForQuery, outside a transaction. It cannot be seen under TLS. */
const READY = Buffer.from('Z\0\0\0\x05I', 'latin1');

const endsReady = (reply: Buffer): boolean => reply.subarray(-READY.length).equals(READY);

function queryMessage(sql: string): Buffer {
  const message = Buffer.from(`Q\0\0\0\0${sql}\0`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

interface Conditions {
  isReadOnly(): boolean;
  onCarried(message: Buffer): void;
}

/** The server's end of one connection to the database. */
export class RelayedConnection extends Duplex {
  /** Both ends have closed. */
  readonly gone: Promise<unknown>;
  isListening = false;
  private isSilent = false;
  private isReady = false;
  /** Unknown at first: the embedded database's one session outlives its connections. */
  private isReadOnly: boolean | undefined;
  /** The server's messages, while the database answers one of ours. */
  private heldBack: Buffer[] | undefined;

  constructor(
    private readonly database: Duplex,
    private readonly conditions: Conditions,
  ) {
    super();
    const closing = (end: Duplex): Promise<void> => new Promise((done) => end.once('close', done));
    this.gone = Promise.all([closing(this), closing(database)]);
    database
      .on('data', (reply: Buffer) => this.receive(reply))
      .on('error', () => database.destroy())
      .on('close', () => this.isSilent || this.destroy());
  }

  /** From now on neither end hears anything of the other, not even that it has closed. */
  silence(): void {
    this.isSilent = true;
  }

  hangUp(): void {
    this.database.destroy();
    this.destroy();
  }

  private receive(reply: Buffer): void {
    if (this.isSilent) return;
    this.isReady = endsReady(reply);
    if (!this.heldBack) return void this.push(reply);
    if (!this.isReady) return;
    const message = Buffer.concat(this.heldBack);
    this.heldBack = undefined;
    this.send(message);
  }

  private send(message: Buffer): void {
    if (this.isSilent) return;
    if (this.heldBack) return void this.heldBack.push(message);
    const wanted = this.conditions.isReadOnly();
    // The database itself is told, between two statements, so that its refusals are real ones.
    if (this.isReady && wanted !== this.isReadOnly) {
      this.isReadOnly = wanted;
      this.heldBack = [message];
      const value = wanted ? 'on' : 'DEFAULT';
      this.database.write(queryMessage(`SET default_transaction_read_only TO ${value}`));
      return;
    }
    this.isReady = false;
    this.isListening ||= message.includes('LISTEN ');
    this.database.write(message);
    this.conditions.onCarried(message);
  }

  override _read(): void {}

  override _writev(chunks: { chunk: Buffer }[], done: () => void): void {
    this.send(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    done();
  }

  override _final(done: () => void): void {
    if (!this.isSilent) this.database.end();
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    if (!this.isSilent) this.database.destroy();
    done(error);
  }
}
