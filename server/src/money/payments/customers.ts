import type { Customer } from '@money-transfer/core/partners/orders';
import { batched } from '../../platform/batched';
import { statement } from '../../platform/db/statement';
import { stored } from '../payment-kind';

const selectCustomers = statement<Customer>(`
  SELECT id AS customer_id, first_name, last_name, phone, email, virtual_account_number AS account_number
  FROM users JOIN wallets ON user_id = id WHERE id = ANY ($1::uuid[])`);

/** Read when an order is sent, so that no payment stores another copy of these details. */
export const readCustomer = batched<string, Customer>(async ({ db }, userIds) => {
  const byId = new Map((await selectCustomers(db, userIds)).map((row) => [row.customerId, row]));
  return userIds.map((id) => stored(byId.get(id)));
});
