const RECENT_PAYMENTS = 50;

/** A refusal is an ordinary answer. Our own fault never is. */
export async function attempt(pending) {
  const { status, body } = await pending;
  if (status === 200) return body;
  if ([404, 409, 422, 429].includes(status) || body.code === 'partner_unavailable')
    return undefined;
  throw new Error(`Unexpected ${status}: ${JSON.stringify(body)}`);
}

/** Some requests go twice at once, as from a phone that retried too soon. */
export async function pay({ user, dice, run }, body, path = '/payments') {
  run.sinceBackup?.push({ user, body, path });
  const copies = dice.chance(0.1) ? [body, body] : [body];
  const replies = await Promise.all(copies.map((copy) => attempt(user.raw.post(path, copy))));
  const payments = replies.flatMap((reply) => reply?.items ?? reply ?? []);
  for (const { id, type, amountKobo, feeKobo, reference } of payments) {
    // Money put on a card is still the user's.
    const costKobo = type.startsWith('card') ? 0 : amountKobo;
    // A resend after a restore finds the payment as the operator recovered it.
    if (type !== 'recovery') run.payments.set(id, { user, type, reference, costKobo, feeKobo });
    run.recent = [...run.recent.slice(1 - RECENT_PAYMENTS), id];
  }
  return payments[0];
}
