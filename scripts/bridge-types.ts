import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateDtsBundle } from 'dts-bundle-generator';
import { ROOT } from './shell';

/** Makes dist/bridge.d.ts. It imports only zod's types. */
export function writeBridgeTypes(dist: string): void {
  const [types = ''] = generateDtsBundle(
    [
      {
        filePath: join(ROOT, 'bridge/src/index.ts'),
        output: { noBanner: true, exportReferencedTypes: false },
      },
    ],
    { preferredConfigPath: join(ROOT, 'bridge/tsconfig.types.json') },
  );
  writeFileSync(join(dist, 'bridge.d.ts'), types);
}
