import type { CardApproval } from '@money-transfer/core/cards/approvals';
import { SECOND_MS } from '@money-transfer/core/common/time';
import type { Session } from '../../../identity/auth/session';
import { requireTransactionPin } from '../../../identity/auth/transaction-pin';
import { requireCanSpend } from '../../../identity/auth/standing';
import type { Api } from '../../../platform/http/api';
import { wholeList } from '../../../platform/http/paging';
import { notFound, Refusal, refused } from '../../../platform/http/refusal';
import { serve } from '../../../platform/http/serve';
import type { Platform } from '../../../platform/platform';
import { pinRequired, requireNoFirstDay } from '../guards';
import { codeSeal, tellIssuer } from './challenges';
import type { ApprovalRow } from './tables';

const MAX_LISTED_APPROVALS = 20;

function present({ clock, keys }: Platform, row: ApprovalRow): CardApproval {
  const { id, status, sealedCode, expiresAt } = row;
  const leftMs = Math.max(0, expiresAt.getTime() - clock.now().getTime());
  const showsCode = sealedCode && status === 'approved' && leftMs > 0;
  return {
    ...row,
    status: status === 'waiting' && leftMs === 0 ? 'expired' : status,
    expiresAt: expiresAt.toISOString(),
    secondsLeft: Math.ceil(leftMs / SECOND_MS),
    hasCode: sealedCode !== null,
    code: (showsCode && keys.open<string>(codeSeal(id), sealedCode)) || null,
  };
}

export function approvalRoutes(api: Api, deps: Platform): void {
  const { db, clock } = deps;
  const approvals = db.selectFrom('cardApprovals').selectAll();

  async function findOwn(session: Session, id: string): Promise<ApprovalRow> {
    const row = await approvals
      .where('userId', '=', session.userId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) throw notFound('approval');
    return row;
  }

  serve(api, 'GET /card-approvals', async ({ session }) => {
    const waiting = await approvals
      .where('userId', '=', session.userId)
      .where('status', '=', 'waiting')
      .where('expiresAt', '>', clock.now())
      .orderBy('id', 'desc')
      .limit(MAX_LISTED_APPROVALS)
      .execute();
    return wholeList(waiting.map((row) => present(deps, row)));
  });

  serve(api, 'GET /card-approvals/:id', async ({ session, params }) =>
    present(deps, await findOwn(session, params.id)),
  );

  serve(api, 'POST /card-approvals/:id', async ({ session, params, body: { approve, pin } }) => {
    const { id, sealedCode } = await findOwn(session, params.id);
    if (approve) {
      await requireNoFirstDay(db, clock.now(), session.userId, 'approve a card payment');
      if (!pin) throw pinRequired('approve a payment');
      await requireTransactionPin(deps, session, pin);
      requireCanSpend(session);
    }
    const answer = approve ? 'approved' : 'denied';
    const answered = await db
      .updateTable('cardApprovals')
      // The issuer learns that a code was approved when it is typed at the checkout.
      .set({ status: answer, confirming: !(approve && sealedCode) })
      .where('id', '=', id)
      .where('status', '=', 'waiting')
      .where('expiresAt', '>', clock.now())
      .returningAll()
      .executeTakeFirst();
    if (answered?.confirming) await tellIssuer(deps, answered);

    const approval = present(deps, await findOwn(session, id));
    if (approval.status === answer) return approval;
    throw approval.status === 'expired'
      ? refused(
          'approval_expired',
          'The time ran out, and nothing was paid. Start again at the checkout.',
        )
      : new Refusal(
          409,
          'already_answered',
          `This payment was already ${approval.status}. If that was not you, freeze the card.`,
        );
  });
}
