import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

/** The embedded database starts from this, so that no first start waits for initdb. */
export async function keepBlankDatabase(folder: string): Promise<void> {
  const engine = await PGlite.create();
  // They are two thirds of its files, and no other database is ever made from them.
  for (const template of ['template0', 'template1']) {
    await engine.exec(`ALTER DATABASE ${template} IS_TEMPLATE false`);
    await engine.exec(`DROP DATABASE ${template}`);
  }
  await engine.exec('CHECKPOINT');
  const archive = await engine.dumpDataDir('gzip');
  await engine.close();
  writeFileSync(join(folder, 'blank-database.tar.gz'), Buffer.from(await archive.arrayBuffer()));
}
