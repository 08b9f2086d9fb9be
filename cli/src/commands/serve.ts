import { readProductionSettings } from '@money-transfer/server/production-settings';
import { startServer } from '@money-transfer/server/server';
import { Command } from 'commander';
import { stopRequested } from '../shutdown';

export const serve = new Command('serve')
  .description('run a production node, with its settings taken from the environment')
  .action(async () => {
    const stopping = stopRequested();
    const server = await startServer(readProductionSettings(process.env));
    await stopping;
    server.services.log.info('draining');
    await server.close();
  });
