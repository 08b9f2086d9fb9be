// A change that raises no alert must still reach an open screen. Triggers announce it, so no code
// that writes these tables can forget to.

/** Carries the id of a user whose records have changed. */
export const CHANGES_CHANNEL = 'record_changes';

export const migrations = {
  '145-announce-changes': `
    -- Its argument names the column that holds the user's id.
    CREATE FUNCTION announce_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM pg_notify('${CHANGES_CHANNEL}', to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0]);
        RETURN NULL;
      END $$;

    CREATE FUNCTION announce_card_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM pg_notify('${CHANGES_CHANNEL}', user_id::text) FROM cards WHERE id = NEW.card_id;
        RETURN NULL;
      END $$;

    CREATE TRIGGER changed AFTER INSERT OR UPDATE ON card_activity
      FOR EACH ROW EXECUTE FUNCTION announce_card_change();
    CREATE TRIGGER changed AFTER UPDATE OF status, first_name, last_name, email, phone ON users
      FOR EACH ROW EXECUTE FUNCTION announce_change('id');
    CREATE TRIGGER changed AFTER INSERT OR UPDATE OF status, received_kobo ON swaps
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');
    CREATE TRIGGER changed AFTER UPDATE OF hide_amounts, sms_from_kobo, low_balance_kobo ON inboxes
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');
    ${[
      'cards',
      'tickets',
      'beneficiaries',
      'top_up_numbers',
      'top_up_lists',
      'favourite_bundles',
      'bundle_reminder_opt_outs',
      'pin_resets',
    ]
      .map(
        (table) => `
    CREATE TRIGGER changed AFTER INSERT OR UPDATE OR DELETE ON ${table}
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');`,
      )
      .join('')}`,
};
