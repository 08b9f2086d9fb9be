// The indexes behind the console's lookup. Every payment pays for those on `transactions`, so they
// hold a four-byte hash in place of the text, and are written once: when the payment is decided.

/** SQL that a query must repeat exactly to use `transactions_by_recipient`. */
export const RECIPIENT = `coalesce(counterparty ->> 'phone', counterparty ->> 'accountNumber',
  counterparty ->> 'meterNumber', counterparty ->> 'smartcardNumber')`;
export const DECIDED_PAYMENT = `direction = 'out' AND status <> 'pending' AND ${RECIPIENT} IS NOT NULL`;

export const migrations = {
  '295-transactions-by-recipient': `
    CREATE INDEX CONCURRENTLY transactions_by_recipient
      ON transactions (hashtext(${RECIPIENT}), created_at) WHERE ${DECIDED_PAYMENT};`,

  '296-transactions-by-partner-ref': `
    CREATE INDEX CONCURRENTLY transactions_by_partner_ref
      ON transactions (hashtext(lower(partner_ref))) WHERE partner_ref IS NOT NULL;`,

  '297-users-by-email': 'CREATE INDEX CONCURRENTLY users_by_email ON users (email);',

  // An agent's keyboard has no tone marks, under-dots or hooked letters.
  '298-name-words': String.raw`
    CREATE FUNCTION name_words(name text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN array_remove(regexp_split_to_array(
      lower(translate(
        regexp_replace(normalize(name, NFKD), '[\u0300-\u036f\u0027\u2019\u02bc]', '', 'g'),
        'ɓɗƙƴƁƊƘƳ', 'bdkybdky'
      )), '[\s.,-]+'
    ), '');`,

  '299-users-by-name': `
    CREATE INDEX CONCURRENTLY users_by_name
      ON users USING gin (name_words(first_name || ' ' || last_name));`,
};
