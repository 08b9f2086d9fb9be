// The SMS bridge for Kannel: https://www.kannel.org, "Using the HTTP interface to send SMS messages".
import { neverConnected } from '@money-transfer/core/partners/connection';
import {
  PartnerUrl,
  Required,
  type EnvironmentReader,
} from '@money-transfer/core/partners/environment';
import { request } from 'undici';
import { z } from 'zod';
import { NotTaken, type Vendors } from '../vendor';

export interface KannelSettings {
  /** smsbox's sendsms address. */
  url: string;
  username: string;
  password: string;
  sender: string;
  /** The `smsc-id` of the transactional route. */
  smsc?: string;
}

const Sender = Required.regex(
  /^([A-Za-z0-9 .&-]{3,11}|\+?\d{3,15})$/,
  'must be 3 to 11 letters or digits, or a number',
);

export const readKannelSettings = ({ read }: EnvironmentReader): KannelSettings => ({
  url: read('KANNEL_URL', PartnerUrl.default('http://127.0.0.1:13013/cgi-bin/sendsms')),
  username: read('KANNEL_USERNAME', Required),
  password: read('KANNEL_PASSWORD', Required),
  sender: read('KANNEL_SENDER', Sender),
  smsc: read('KANNEL_SMSC', z.string().optional()),
});

/** Kannel's final reports, by their bit in `dlr-mask`: delivered, not delivered, and rejected by the SMS centre. */
const REPORTS = new Map<number, 'delivered' | 'failed'>([
  [1, 'delivered'],
  [2, 'failed'],
  [16, 'failed'],
]);
const REPORT_MASK = [...REPORTS.keys()].reduce((mask, bit) => mask | bit);

/** Kannel's words for a number that it will never send to. Its other refusals are faults to mend. */
const BARRED = /denied by white- and\/or black-lists|Do not try again/;

export function kannelVendor(settings: KannelSettings, wantsReports: boolean): Vendors['sms'] {
  const { url, username, password, sender, smsc } = settings;
  return {
    async sendSms({ id, phone, text }, { signal, wallet, callbackUrl }) {
      // Kannel fills in each % escape of this address, so the id must bring none of its own.
      const reportUrl = `${callbackUrl}?id=${Buffer.from(id).toString('hex')}&report=%d`;
      const query = new URLSearchParams({
        username,
        password,
        from: sender,
        to: phone,
        text,
        charset: 'UTF-8',
        ...(smsc && { smsc }),
        ...(wantsReports && { 'dlr-mask': String(REPORT_MASK), 'dlr-url': reportUrl }),
      });
      // A connection of its own, since a kept one that Kannel has dropped would hide whether the text left.
      const reply = await request(`${url}?${query}`, {
        signal,
        reset: true,
        idempotent: false,
      }).catch((error: unknown) => {
        throw neverConnected(error)
          ? new NotTaken('down', { why: 'Kannel is not listening.' })
          : error;
      });
      const [status, words] = [reply.statusCode, await reply.body.text()];
      if (status === 202) return { accepted: true };
      const why = `Kannel answered ${status}: ${words}`;
      if (BARRED.test(words)) await wallet.tell({ type: 'sms_report', id, status: 'failed' });
      else if (status === 503 || (status >= 400 && status < 500))
        throw new NotTaken('down', { why });
      throw new Error(why);
    },

    async onCallback({ query }, { wallet }) {
      const status = REPORTS.get(Number(query.get('report')));
      const id = Buffer.from(query.get('id') ?? '', 'hex').toString();
      if (status) await wallet.tell({ type: 'sms_report', id, status });
    },
  };
}
