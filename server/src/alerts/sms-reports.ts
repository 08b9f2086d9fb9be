import { Id } from '@money-transfer/core/common/api';
import { SmsReportNotice } from '@money-transfer/core/partners/messaging';
import type { Prompt } from '../money/deps';
import { recordSmsReport } from '../outbox/sms-reports';

export const smsReports: Prompt<SmsReportNotice> = {
  type: 'sms_report',
  from: ['sms'],
  schema: SmsReportNotice,
  async react(deps, { id, status }) {
    // An alert's SMS goes under the alert's id. Other texts have no trail.
    const alertId = Id.safeParse(id).data;
    if (alertId) await recordSmsReport(deps, { id: alertId, status });
  },
};
