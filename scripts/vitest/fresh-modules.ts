import { vi } from 'vitest';

// A worker runs many files and loads the libraries once. Our own modules are loaded again for each
// file, since they keep state, and a shared world declares its hooks as it loads.
vi.resetModules();
