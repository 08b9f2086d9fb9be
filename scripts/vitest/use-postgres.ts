import { inject } from 'vitest';

// Set in each worker, since a variable set by the global setup would reach every project.
process.env.TEST_DATABASE_URL = inject('databaseUrl');
