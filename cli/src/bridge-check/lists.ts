// Lists and lookups, read by the code that a node reads them with.
import { formatNaira, naira } from '@money-transfer/core/money/naira';
import { BalanceReply } from '@money-transfer/core/partners/balance';
import { NameEnquiryReply } from '@money-transfer/core/partners/bank';
import { CustomerEnquiryReply, type CustomerEnquiry } from '@money-transfer/core/partners/bills';
import type { Offer } from '@money-transfer/core/partners/catalogue';
import { OFFERS } from '@money-transfer/server/money/catalogue/offers';
import { sift, type PartnerList } from '@money-transfer/server/money/partner-lists';
import { TERMS } from '@money-transfer/server/products/swaps/start';
import { BANKS } from '@money-transfer/server/products/transfers/banks';
import { z } from 'zod';
import type { Probe, Reply } from './probe';

/** Half of a real catalogue costs ₦1,000 or more, which read as kobo is ₦10. */
const LEAST_MIDDLE_PRICE_KOBO = naira(50);

function isOffered({ skip }: Probe, reply: Reply): boolean {
  if (reply.status === 404) skip('answers', `It does not offer ${reply.call}, which is optional.`);
  return reply.status !== 404;
}

function readList<Item>({ read, judge }: Probe, list: PartnerList<Item>, reply: Reply): Item[] {
  const listed = read(reply, z.object({ [list.field]: z.array(z.unknown()).max(list.maxItems) }));
  const [items, faults] = sift(list, listed?.[list.field] ?? []);
  for (const [name, fault] of faults)
    judge('schemas', false, `We would skip "${name}" in ${list.path}: ${fault}`);
  return items;
}

function readNeededList<Item>(probe: Probe, list: PartnerList<Item>, reply: Reply): Item[] {
  const items = readList(probe, list, reply);
  probe.judge('answers', items.length > 0, `${reply.call} lists nothing that we can use.`);
  return items;
}

const Bonuses = z.object({
  offers: z.array(
    z.object({ code: z.coerce.string(), bonuses: z.unknown().optional() }).nullable().catch(null),
  ),
});

/** A node sells such a plan without the bonus, and tells nobody. */
function judgeBonuses({ judge }: Probe, reply: Reply, offers: Offer[]): void {
  const usable = new Map(offers.map(({ code, bonuses = [] }) => [code, bonuses.length]));
  for (const listed of Bonuses.safeParse(reply.body).data?.offers ?? []) {
    const kept = listed && usable.get(listed.code.trim());
    if (!listed?.bonuses || kept == null) continue;
    const isWhole = kept >= [listed.bonuses].flat().length;
    judge(
      'schemas',
      isWhole,
      `We would leave out a bonus of "${listed.code}", which is unreadable or one too many.`,
    );
  }
}

export async function tryBalance(probe: Probe): Promise<void> {
  const reply = await probe.ask('/balance');
  if (isOffered(probe, reply)) probe.read(reply, BalanceReply);
}

function judgeNobody({ judge, skip }: Probe, call: string, code: string, nobody: string): void {
  if (code === 'found' || code === nobody)
    judge('lookups', code === nobody, `${call} found a number that is all zeros.`);
  else
    skip(
      'lookups',
      `${call} answered "${code}" for a number that is all zeros. Users would read that as an outage.`,
    );
}

export async function tryBanks(probe: Probe): Promise<void> {
  const [bank] = readNeededList(probe, BANKS, await probe.ask(BANKS.path));
  if (!bank) return;
  const reply = await probe.ask('/name-enquiries', {
    bankCode: bank.code,
    accountNumber: '0000000000',
  });
  const found = probe.read(reply, NameEnquiryReply);
  if (found) judgeNobody(probe, reply.call, found.code, 'no_such_account');
}

function enquiryFor({ category, provider }: Offer): CustomerEnquiry {
  return category === 'cable'
    ? { type: 'cable', provider, smartcardNumber: '0000000000' }
    : { type: 'electricity', provider, meterType: 'prepaid', meterNumber: '00000000000' };
}

export async function tryCatalogue(probe: Probe): Promise<void> {
  const catalogue = await probe.ask(OFFERS.path);
  const offers = readNeededList(probe, OFFERS, catalogue);
  judgeBonuses(probe, catalogue, offers);
  const prices = offers.flatMap(({ priceKobo }) => priceKobo ?? []).sort((a, b) => a - b);
  const middleKobo = prices[Math.floor(prices.length / 2)];
  if (middleKobo === undefined) probe.skip('prices', 'Nothing in the catalogue has a price.');
  else
    probe.judge(
      'prices',
      middleKobo >= LEAST_MIDDLE_PRICE_KOBO,
      `Half of its prices are ${formatNaira(middleKobo)} or less, so they look like naira.`,
    );

  const bills = ['cable', 'electricity'].flatMap(
    (kind) => offers.find(({ category }) => category === kind) ?? [],
  );
  if (bills.length === 0) probe.skip('lookups', 'It sells no TV or electricity.');
  for (const offer of bills) {
    const reply = await probe.ask('/customer-enquiries', enquiryFor(offer));
    const found = probe.read(reply, CustomerEnquiryReply);
    if (found) judgeNobody(probe, reply.call, found.code, 'no_such_customer');
  }

  const terms = await probe.ask(TERMS.path);
  if (isOffered(probe, terms)) readList(probe, TERMS, terms);
}
