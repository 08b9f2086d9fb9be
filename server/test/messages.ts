import { readFileSync } from 'node:fs';

export const SESSION_ID = '000013270111141409000123456789';

/** `template` still has «» around the paid amount. */
export const messagesIn = (name) =>
  readFileSync(new URL(`../src/alerts/check/reading/messages/${name}.txt`, import.meta.url), 'utf8')
    .split(/^== /m)
    .slice(1)
    .map((entry) => {
      const [, label, paid, layout, body] = /^(honest|forged) (\S+) (.+)\n([^]+)$/.exec(entry);
      const template = body.trim().replaceAll('{session}', SESSION_ID);
      const text = template.replace(/[«»]/g, '');
      return { label, paidKobo: Math.round(paid * 100), layout, template, text };
    });
