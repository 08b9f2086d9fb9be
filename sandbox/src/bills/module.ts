import type { SandboxModule } from '../module';

export const bills: SandboxModule = () => undefined;
