import { readdirSync, readFileSync } from 'node:fs';
import { extname } from 'node:path';
import type { App } from '../http';

export interface Panel {
  /** Letters only. It is the id of the panel's section. */
  name: string;
  title: string;
  /** A folder with `panel.html` and `panel.js`, a module that may import `/assets/tools.js`. */
  assets: URL;
}

export interface AgentSignIn {
  email: string;
  password: string;
}

export interface ControlPage {
  addPanel(panel: Panel): void;
  showServer(serverUrl: string | undefined): void;
  showAgent(agent: AgentSignIn): void;
}

const ASSETS = new URL('./assets/', import.meta.url);
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.woff2': 'font/woff2',
};

const sectionOf = ({ name, title, assets }: Panel): string => `
  <section id="${name}" class="panel" aria-labelledby="${name}-title">
    <h2 id="${name}-title">${title}</h2>
    ${readFileSync(new URL('panel.html', assets), 'utf8')}
    <script type="module" src="/panels/${name}.js"></script>
  </section>`;

export function servePage(app: App): ControlPage {
  const demo: { serverUrl?: string; agent?: AgentSignIn } = {};
  const panels: Panel[] = [];

  function serveFile(path: string, file: URL): void {
    const type = CONTENT_TYPES[extname(path)];
    if (type) app.get(path, (_request, reply) => reply.type(type).send(readFileSync(file)));
  }

  for (const name of readdirSync(ASSETS)) serveFile(`/assets/${name}`, new URL(name, ASSETS));
  app.get('/control/demo', () => demo);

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
      serveFile(`/panels/${panel.name}.js`, new URL('panel.js', panel.assets));
    },
    showServer: (serverUrl) => void (demo.serverUrl = serverUrl),
    showAgent: (agent) => void (demo.agent = agent),
  };
}
