import { jsonClient, ok } from './client';

export function sandboxControls(sandboxUrl) {
  const controls = jsonClient(() => `${sandboxUrl}/control/`);
  /** Posts a control, or gets it when there is no body. */
  const control = (path, body = undefined) =>
    ok(body ? controls.post(path, body) : controls.get(path));
  const messages = async (phone) =>
    (await control(`messages?phone=${encodeURIComponent(phone)}`)).items;
  return {
    controls,
    control,
    messages,
    lastCode: async (phone) =>
      (await messages(phone)).map(({ text }) => /^\d{6}(?= is your)/.exec(text)?.[0]).find(Boolean),
    orders: async (transactionId) => (await control(`orders?transactionId=${transactionId}`)).items,
  };
}

/** Every line that a partner has on its books. */
export async function* statementOf({ url, apiKey }) {
  const partner = jsonClient(
    () => url,
    () => ({ authorization: `Bearer ${apiKey}` }),
  );
  for (let cursor = '0'; cursor;) {
    const page = await ok(
      partner.get(`/statement?from=2000-01-01T00:00:00Z&to=2100-01-01T00:00:00Z&cursor=${cursor}`),
    );
    yield* page.items;
    cursor = page.nextCursor;
  }
}
