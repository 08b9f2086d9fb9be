import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { sharedWorld } from '../../../test/harness';

const world = sharedWorld();

const half = (type) => `content-type: ${type}\r\ncontent-length: 900\r\n\r\n{"a":`;

const REQUESTS = {
  'POST /payments': half('application/json'),
  'POST /auth/signin': half('application/json'),
  'POST /notices/bank': half('application/json'),
  'POST /console/sign-in': half('application/x-www-form-urlencoded'),
  'GET /wallet': '\r\n',
  'GET /docs/static/swagger-ui-bundle.js': '\r\n',
  'GET /console/static/pages.css': '\r\n',
};

test.each(Object.entries(REQUESTS))(
  'a client that hangs up on %s is no error',
  async (line, rest) => {
    const { accessToken } = await world.createUser();
    const { server } = world.server.api;
    world.logs.length = 0;

    for (const hangUp of ['destroy', 'resetAndDestroy']) {
      const socket = connect(server.address().port, '127.0.0.1');
      socket.write(
        `${line} HTTP/1.1\r\nhost: a\r\nauthorization: Bearer ${accessToken}\r\n${rest}`,
      );
      const [, response] = await once(server, 'request');
      socket[hangUp]();
      await once(response, 'close');
      await world.api.get('/health');
      await world.idle();
    }

    const logged = world.logs.map((text) => JSON.parse(text));
    expect(logged.filter(({ level, statusCode }) => level >= 40 || statusCode >= 500)).toEqual([]);
  },
);
