import { readFileSync } from 'node:fs';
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

export function servePage(app: App): ControlPage {
  const demo: { serverUrl?: string; agent?: AgentSignIn } = {};
  app.get('/control/demo', () => demo);
  return {
    addPanel({ name, assets }) {
      app.get(`/panels/${name}.js`, (_request, reply) =>
        reply.type('text/javascript').send(readFileSync(new URL('panel.js', assets))),
      );
    },
    showServer: (serverUrl) => void (demo.serverUrl = serverUrl),
    showAgent: (agent) => void (demo.agent = agent),
  };
}
