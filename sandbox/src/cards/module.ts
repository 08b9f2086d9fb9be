import type { SandboxModule } from '../module';

export const cards: SandboxModule = () => undefined;
