import { expect, test, vi } from 'vitest';
import { actorOf, auditedCommand } from '../src/audit-note';

vi.mock('node:os', async (original) => ({
  ...(await original()),
  userInfo() {
    throw new Error('uv_os_get_passwd returned ENOENT');
  },
}));

test('a system user with no name can run commands, and is asked for one only to be audited', () => {
  const command = auditedCommand('lock').parse(['--reason', 'Stolen phone.'], { from: 'user' });

  expect(() => actorOf(command.opts())).toThrow('Give yours with --by');
  expect(actorOf({ by: 'Bisi' })).toBe('operator:Bisi');
});
