import { answerTexts } from '@money-transfer/bridge/batches';
import { Phone } from '@money-transfer/core/common/api';
import { PushRequest, SmsReportNotice, SmsRequest } from '@money-transfer/core/partners/messaging';
import { z } from 'zod';
import { listOf, outage } from '../http';
import type { SandboxModule } from '../module';
import { openInbox } from './inbox';

const PUSH_OUTCOMES = {
  ok: 'delivered',
  silent: 'accepted',
  fail: 'refused',
  dead: 'dead_token',
} as const;

export const gateways: SandboxModule = ({ app, store, switches, notices, clock, serveBatches }) => {
  const inbox = openInbox(store, clock);

  function takeSms({ id, phone, text }: z.infer<typeof SmsRequest>): object {
    if (switches.now().sms === 'fail') throw outage();
    inbox.receive({ id, channel: 'sms', phone, text });
    return { accepted: true };
  }

  app.post('/sms/messages', { schema: { body: SmsRequest } }, ({ body }) => takeSms(body));
  serveBatches('sms', answerTexts(SmsRequest, takeSms));

  app.post('/push/messages', { schema: { body: PushRequest } }, ({ body: push }) => {
    const outcome = PUSH_OUTCOMES[switches.now().push];
    if (outcome === 'delivered') {
      inbox.receive({ ...push, channel: 'push', text: `${push.title}\n${push.body}` });
    }
    return { outcome };
  });

  const report = SmsReportNotice.omit({ type: true });
  app.post('/control/sms-report', { schema: { body: report } }, async ({ body }) => {
    await notices.deliver('sms', { type: 'sms_report', ...body });
    return body;
  });

  const querystring = z.object({ phone: Phone.optional() });
  app.get('/control/messages', { schema: { querystring } }, ({ query }) =>
    listOf(query.phone ? inbox.of(query.phone) : inbox.latest()),
  );
};
