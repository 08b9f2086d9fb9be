import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import files from '@fastify/static';
import { BRAND_ASSETS } from '@money-transfer/core/web/brand';
import type { App } from '../http';

export interface Panel {
  /** Letters and hyphens. It is the id of the panel's section. */
  name: string;
  title: string;
  /** A folder with `panel.html` and `panel.js`, a module that may import `/assets/tools.js`. */
  assets: URL;
}

export interface AgentSignIn {
  email: string;
  password: string;
  totpSecret: string;
  /** The page stands in for the agent's authenticator app. */
  currentCode: () => string;
}

export interface ControlPage {
  addPanel(panel: Panel): void;
  showServer(serverUrl: string | undefined): void;
  showAgent(agent: AgentSignIn): void;
}

const ASSETS = new URL('./assets/', import.meta.url);

const sectionOf = ({ name, title, assets }: Panel): string => `
  <section id="${name}" class="panel" aria-labelledby="${name}-title">
    <h2 id="${name}-title">${title}</h2>
    ${readFileSync(new URL('panel.html', assets), 'utf8')}
    <script type="module" src="/panels/${name}.js"></script>
  </section>`;

export function servePage(app: App): ControlPage {
  const demo: { serverUrl?: string; agent?: AgentSignIn } = {};
  const panels: Panel[] = [];

  const root = [new URL('public', ASSETS), BRAND_ASSETS].map((folder) => fileURLToPath(folder));
  app.register(files, { root, prefix: '/assets/' });
  app.get('/control/demo', () => ({ ...demo, agentCode: demo.agent?.currentCode() }));

  app.get('/', ({ hostname, port }, reply) => {
    // A frame from another site gets storage of its own, and the app would forget its user.
    if (hostname !== '127.0.0.1') return reply.redirect(`http://127.0.0.1:${port}/`);
    const policy = [
      "default-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      `frame-src ${demo.serverUrl ?? "'none'"}`,
      "frame-ancestors 'none'",
    ];
    const html = readFileSync(new URL('index.html', ASSETS), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', policy.join('; '))
      .send(html.replace('<!-- panels -->', () => panels.map(sectionOf).join('')));
  });

  return {
    addPanel(panel) {
      panels.push(panel);
      app.get(`/panels/${panel.name}.js`, (_request, reply) =>
        reply.sendFile('panel.js', fileURLToPath(panel.assets)),
      );
    },
    showServer: (serverUrl) => void (demo.serverUrl = serverUrl),
    showAgent: (agent) => void (demo.agent = agent),
  };
}
