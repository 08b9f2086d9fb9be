import { z } from 'zod';

export const TrialDays = z.int().min(1).max(366);
