/** Each rule that the check tries, and what breaking it would cost. */
export const RULES = {
  answers: {
    rule: 'It answers each call that it must offer',
    cost: 'What needs that call stops working, and payments stay pending.',
  },
  key: {
    rule: 'It refuses a wrong or missing key',
    cost: "Anyone who finds its address can spend your float, send in your name, or read customers' records.",
  },
  schemas: {
    rule: 'Its replies have the documented shapes',
    cost: 'An unreadable reply is an unknown outcome: payments stay pending, and list items are not sold.',
  },
  prices: {
    rule: 'Its prices are in kobo',
    cost: 'You would sell each bundle for a hundredth of what it costs you.',
  },
  lookups: {
    rule: 'A lookup finds only those who exist, and names them',
    cost: 'Users would pay a mistyped number, or be unable to pay a right one.',
  },
  unknownId: {
    rule: 'An id that it never had gets 404',
    cost: 'An order that never arrived is never sent again, or is settled though nothing was delivered.',
  },
  concurrentId: {
    rule: 'Of several orders at once under one id, it takes one',
    cost: 'A retry that overlaps the first try is delivered twice and paid for once.',
  },
  repeatedId: {
    rule: 'A repeated order id gets 409',
    cost: 'Every lost reply is delivered twice and paid for once.',
  },
  knownId: {
    rule: 'It reports on each order that it took',
    cost: 'We take 404 to mean that the order never arrived, and keep sending it.',
  },
  amounts: {
    rule: "It reports the order's own amount",
    cost: 'Each payment is flagged, and stays pending until a person ends it.',
  },
  codes: {
    rule: 'It words outcomes in our codes',
    cost: 'Any other code means pending: nothing is marked delivered, and nobody is refunded.',
  },
  finality: {
    rule: 'An outcome stands, unless it is reversed',
    cost: 'A failure that turns into a delivery has been refunded already, and you pay for it.',
  },
  statementLines: {
    rule: 'Each line of its statement can be read',
    cost: 'A credit or charge whose notice was lost is never booked.',
  },
  statementPaging: {
    rule: 'Its statement pages to the end, and loses no line',
    cost: 'On a busy day reconciliation never ends, or misses money.',
  },
  statementRange: {
    rule: 'Its statement keeps to the range asked for',
    cost: 'Each day is compared with the wrong lines, and reconciliation slows as they pile up.',
  },
  statementOrders: {
    rule: 'Its statement lists each order as it stands',
    cost: 'A lost outcome or reversal is never booked, and good payments are flagged.',
  },
  sameAccount: {
    rule: 'A customer gets the same account each time',
    cost: 'Money sent to the number that we did not keep goes to suspense.',
  },
  cards: {
    rule: 'A new card can be shown, and closed twice',
    cost: 'Users pay for a card that they cannot use, or cannot get their money off it.',
  },
  batches: {
    rule: 'In a batch, each call gets its own line and outcome',
    cost: 'Under load orders stay pending, or one takes the outcome of another or is delivered twice.',
  },
  repeatedText: {
    rule: 'A repeated message id gets 200 or 409',
    cost: 'After a lost reply we would send that text again for three days.',
  },
} satisfies Record<string, { rule: string; cost: string }>;

export type RuleName = keyof typeof RULES;

export interface Finding {
  verdict: 'kept' | 'broken' | 'skipped';
  /** What was seen, or why it was not tried. */
  notes: string[];
}

export interface Findings {
  /** `fault` says what was seen. Gives `isKept` back. */
  judge(name: RuleName, isKept: boolean, fault: string): boolean;
  skip(name: RuleName, why: string): void;
  /** In the order of RULES. */
  list(): [RuleName, Finding][];
}

export function collectFindings(): Findings {
  const notes = new Map<
    RuleName,
    { isTried: boolean; faults: Set<string>; untried: Set<string> }
  >();
  function notesOn(name: RuleName): NonNullable<ReturnType<typeof notes.get>> {
    const known = notes.get(name) ?? { isTried: false, faults: new Set(), untried: new Set() };
    notes.set(name, known);
    return known;
  }
  function findingOf(name: RuleName): Finding {
    const { isTried, faults, untried } = notesOn(name);
    if (faults.size > 0) return { verdict: 'broken', notes: [...faults] };
    return { verdict: isTried ? 'kept' : 'skipped', notes: [...untried] };
  }
  return {
    judge(name, isKept, fault) {
      notesOn(name).isTried = true;
      if (!isKept) notesOn(name).faults.add(fault);
      return isKept;
    },
    skip: (name, why) => void notesOn(name).untried.add(why),
    list: () =>
      (Object.keys(RULES) as RuleName[])
        .filter((name) => notes.has(name))
        .map((name) => [name, findingOf(name)]),
  };
}
