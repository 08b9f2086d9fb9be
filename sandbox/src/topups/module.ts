import type { SandboxModule } from '../module';

export const topups: SandboxModule = () => undefined;
