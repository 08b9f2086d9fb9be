import type { SandboxModule } from '../module';

export const swaps: SandboxModule = () => undefined;
