import { ok } from './client';
import { TRANSACTION_PIN } from './users';

export const makeLink = (user, fields = {}) =>
  ok(
    user.api.post('/assistant-links', { name: 'Chidi', days: 7, pin: TRANSACTION_PIN, ...fields }),
  );

export const secretOf = ({ path }) => path.split('#')[1];
