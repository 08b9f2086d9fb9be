// Whoever holds an unlocked phone may tighten a limit. Loosening takes the PIN and an SMS code.
import type { LimitsChange, OwnLimits } from '@money-transfer/core/money/api/spending-limits';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { loosensLimits } from '@money-transfer/core/money/spending-limits';
import { recordSecurityEvent } from '../../identity/auth/security-events';
import { sendCode, type CodeDeps } from '../../identity/auth/send-codes';
import type { Session } from '../../identity/auth/session';
import { redeemLatestCode } from '../../identity/auth/sms-codes';
import { requireTransactionPin } from '../../identity/auth/transaction-pin';
import { transactInTurn } from '../../platform/db/in-turn';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { refused } from '../../platform/http/refusal';
import { serve } from '../../platform/http/serve';
import type { Deps } from '../../platform/platform';
import { lockWallet } from '../ledger/lock';
import { setOwnLimits } from '../ledger/spending-limits';
import { readLimits } from './overview';

type LimitDeps = CodeDeps & Deps<'business'>;

function requireUnderUsual({ business }: LimitDeps, { ownDailyMaxKobo }: LimitsChange): void {
  const { dailyMaxKobo } = business.limits;
  if ((ownDailyMaxKobo ?? 0) <= dailyMaxKobo) return;
  const message = `The daily limit can be at most ${formatNairaShort(dailyMaxKobo)}. Enter a lower one.`;
  throw refused('limit_too_high', message, { field: 'ownDailyMaxKobo' });
}

function describeChange(before: OwnLimits, after: OwnLimits): string[] {
  const { ownDailyMaxKobo: kobo, transfersOff } = after;
  const limit = kobo ? `Daily limit set to ${formatNairaShort(kobo)}` : 'Own daily limit removed';
  return [
    ...(kobo === before.ownDailyMaxKobo ? [] : [limit]),
    ...(transfersOff === before.transfersOff
      ? []
      : [`Transfers switched ${transfersOff ? 'off' : 'on'}`]),
  ];
}

const changeLimits = (
  { db, clock }: LimitDeps,
  { userId, deviceId }: Session,
  change: LimitsChange,
  { mayLoosen }: { mayLoosen: boolean },
): Promise<void> =>
  transactInTurn(db, userId, async (tx) => {
    const before = await lockWallet(tx, userId);
    const loosens = loosensLimits(before, change);
    if (loosens && !mayLoosen) {
      throw refused(
        'code_required',
        'Loosening a limit takes your transaction PIN and an SMS code. Do it in Settings, under Limits.',
      );
    }
    const title = describeChange(before, { ...before, ...change }).join('. ');
    if (title === '') return;
    await setOwnLimits(tx, userId, change);
    const alert = loosens
      ? 'If this was not you, freeze your wallet now with “I lost my phone”.'
      : undefined;
    await recordSecurityEvent(tx, clock.now(), { userId, deviceId, title, alert });
  });

function limitRoutes(api: Api, deps: LimitDeps): void {
  serve(api, 'GET /account/limits', ({ session }) => readLimits(deps, session.userId));

  serve(api, 'PATCH /account/limits', async ({ session, body }) => {
    requireUnderUsual(deps, body);
    await changeLimits(deps, session, body, { mayLoosen: false });
    return readLimits(deps, session.userId);
  });

  serve(api, 'POST /account/limits/loosening', async ({ session, body: { pin, ...change } }) => {
    requireUnderUsual(deps, change);
    await requireTransactionPin(deps, session, pin);
    return sendCode(deps, { phone: session.phone, purpose: 'limits', context: change });
  });

  serve(api, 'POST /account/limits/loosening/confirm', async ({ session, body: { code } }) => {
    const { context } = await redeemLatestCode<LimitsChange>(deps, session.phone, 'limits', code);
    await changeLimits(deps, session, context, { mayLoosen: true });
    return readLimits(deps, session.userId);
  });
}

export const ownLimits: Feature<LimitDeps> = { routes: limitRoutes };
