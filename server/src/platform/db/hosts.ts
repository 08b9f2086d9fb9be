import pg from 'pg';

const URL_PARTS = /^(postgres(?:ql)?:\/\/(?:[^/?#]*@)?)([^/?#]*)(.*)$/s;

export interface Host {
  url: string;
  host: string;
  port: number;
  usesTls: boolean;
}

function readHost(url: string): Host {
  try {
    const { host, port, ssl } = new pg.Client({ connectionString: url });
    return { url, host, port, usesTls: Boolean(ssl) };
  } catch {
    throw new Error(
      'DATABASE_URL cannot be read. Percent-encode any # or / in its password, and check any file that it names',
    );
  }
}

/** `postgres://me@a:5432,b:5433/wallet` as one address for each host, since `pg` takes only one. */
export function readHosts(url: string): Host[] {
  const [, start, hosts = '', rest = ''] = URL_PARTS.exec(url) ?? [];
  if (!start) throw new Error('DATABASE_URL must start with postgres://');
  if (/[?&](host|port)=[^&]*(,|%2C)/i.test(rest)) {
    throw new Error('DATABASE_URL must list several hosts as postgres://me@a:5432,b:5432/wallet');
  }
  return hosts.split(',').map((host) => readHost(`${start}${host}${rest}`));
}
