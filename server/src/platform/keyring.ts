import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

interface Key {
  id: string;
  signing: Buffer;
  sealing: Buffer;
  pepper: Buffer;
}

/** The secrets held outside the database. A purpose binds each token or box to its one use. */
export interface Keyring {
  currentId: string;
  ids: string[];
  /** Keys that only check the passwords and PINs they hashed, and open no token or box. */
  retiredIds: string[];
  pepper(keyId: string): Buffer;
  mac(purpose: string, text: string): string;
  macMatches(purpose: string, text: string, mac: string): boolean;
  /** Makes a token from parts that hold no dot. Its holder can read them, but not change them. */
  sign(purpose: string, ...parts: (string | number)[]): string;
  verify(purpose: string, token: string): string[] | undefined;
  seal(purpose: string, value: unknown): string;
  /** Undefined when the box is forged, altered or was sealed for another purpose. */
  open<Value>(purpose: string, box: string): Value | undefined;
}

function deriveKey(secret: string): Key {
  const derive = (use: string): Buffer =>
    Buffer.from(hkdfSync('sha256', Buffer.from(secret, 'base64'), '', use, 32));
  return {
    id: derive('id').toString('hex', 0, 4),
    signing: derive('signing'),
    sealing: derive('sealing'),
    pepper: derive('pepper'),
  };
}

const macWith = (key: Key, purpose: string, text: string): string =>
  createHmac('sha256', key.signing).update(`${purpose}\n${text}`).digest('base64url');

export function createKeyring(secrets: string[], retiredSecrets: string[] = []): Keyring {
  const keys = secrets.map(deriveKey);
  const retired = retiredSecrets.map(deriveKey);
  const [current] = keys;
  if (!current) throw new Error('The server needs at least one secret key.');
  const keyWithId = (id: string | undefined): Key | undefined => keys.find((key) => key.id === id);

  const keyring: Keyring = {
    currentId: current.id,
    ids: keys.map(({ id }) => id),
    retiredIds: retired.map(({ id }) => id),

    pepper(keyId) {
      const key = keyWithId(keyId) ?? retired.find(({ id }) => id === keyId);
      if (!key) throw new Error(`Secret key ${keyId} is still in use but is not in the settings.`);
      return key.pepper;
    },

    mac: (purpose, text) => macWith(current, purpose, text),

    macMatches(purpose, text, mac) {
      const given = Buffer.from(mac);
      return keys.some((key) => {
        const expected = Buffer.from(macWith(key, purpose, text));
        return given.length === expected.length && timingSafeEqual(given, expected);
      });
    },

    sign(purpose, ...parts) {
      const text = parts.join('.');
      return `${text}.${keyring.mac(purpose, text)}`;
    },

    verify(purpose, token) {
      const parts = token.split('.');
      const mac = parts.pop() ?? '';
      return keyring.macMatches(purpose, parts.join('.'), mac) ? parts : undefined;
    },

    seal(purpose, value) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', current.sealing, nonce);
      cipher.setAAD(Buffer.from(purpose));
      const body = [cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
      return `${current.id}.${Buffer.concat([nonce, ...body]).toString('base64url')}`;
    },

    open<Value>(purpose: string, box: string): Value | undefined {
      const [keyId, encoded = ''] = box.split('.');
      const key = keyWithId(keyId);
      const bytes = Buffer.from(encoded, 'base64url');
      if (!key || bytes.length <= NONCE_BYTES + TAG_BYTES) return undefined;

      const decipher = createDecipheriv('aes-256-gcm', key.sealing, bytes.subarray(0, NONCE_BYTES));
      decipher.setAAD(Buffer.from(purpose)).setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
      try {
        decipher.final();
      } catch {
        return undefined;
      }
      return JSON.parse(text.toString()) as Value;
    },
  };
  return keyring;
}
