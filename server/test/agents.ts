import { createAgent } from '../src/operator/support/agents';
import { codeAt } from '../src/operator/support/authenticators';

export const AGENT_PASSWORD = 'a long generated password';

const hiddenFields = (html) =>
  Object.fromEntries(
    [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map((match) =>
      match.slice(1),
    ),
  );

/** The key that an enrolment page shows. */
export const keyOn = ({ html }) => /<code>([A-Z2-7 ]+)<\/code>/.exec(html)?.[1].replaceAll(' ', '');

/** Keeps cookies and fills in forms as a browser would, but follows no redirect. */
export function consoleBrowser(world, node = () => world.server) {
  const cookies = new Map();
  const cookieHeader = () => [...cookies].map((pair) => pair.join('=')).join('; ');

  async function send(path, form = undefined) {
    const response = await fetch(node().url + path, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: cookieHeader() },
      redirect: 'manual',
    });
    for (const line of response.headers.getSetCookie()) {
      const [, name, value] = /^([^=]+)=([^;]*)/.exec(line);
      cookies.set(name, value);
    }
    const { status, headers } = response;
    const html = await response.text();
    return {
      status,
      headers,
      html,
      location: headers.get('location'),
      hidden: hiddenFields(html),
      /** Posts this page's form, to the page's own address unless given another. */
      submit: (fields, action = path) => send(action, { ...hiddenFields(html), ...fields }),
    };
  }

  return {
    cookies,
    cookieHeader,
    open: (path) => send(path),
    post: send,
    signIn: async (email, password = AGENT_PASSWORD) =>
      (await send('/console/sign-in')).submit({ email, password }),
    /** After the password: sets up an authenticator, and gives its key. */
    async enrol() {
      const page = await send('/console/code');
      const key = keyOn(page);
      const { status } = await page.submit({ code: codeAt(key, world.clock.now()) });
      if (status !== 303) throw new Error(`Enrolling answered ${status}.`);
      return key;
    },
  };
}

let agents = 0;

export async function newAgent(world) {
  const email = `agent${(agents += 1)}@example.com`;
  const details = { email, name: 'Ngozi', password: AGENT_PASSWORD };
  await createAgent(world.server.services, 'operator:test', details);
  return email;
}

export async function signedInAgent(world) {
  const email = await newAgent(world);
  const browser = consoleBrowser(world);
  const { status } = await browser.signIn(email);
  if (status !== 303) throw new Error(`Signing in answered ${status}.`);
  return {
    ...browser,
    email,
    key: await browser.enrol(),
    answer: async (ticketId, message, intent = 'reply') =>
      (await browser.open(`/console/tickets/${ticketId}`)).submit({ message, intent }),
  };
}
