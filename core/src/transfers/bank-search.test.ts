import { describe, expect, it } from 'vitest';
import { searchBanks } from './bank-search';

// Each bank as two partners' lists spell it, then what people type for it.
const BANKS = [
  ['Access Bank', 'ACCESS BANK PLC', 'accessbank', 'acess', 'Access bank plc'],
  ['Access Bank (Diamond)', 'ACCESS(DIAMOND) BANK', 'Diamond bank'],
  ['Ecobank', 'Ecobank Nigeria', 'Eco bank', 'eco'],
  ['Fidelity Bank', 'FIDELITY BANK PLC', 'fedelity', 'Fidelitybank'],
  ['First City Monument Bank', 'FCMB', 'F.C.M.B', 'fcmb bank', 'first city'],
  ['First Bank of Nigeria', 'FIRST BANK PLC', 'Firstbank', 'first bank', 'FBN', 'frist bank'],
  ['Guaranty Trust Bank', 'GTBank Plc', 'GTBank', 'GTCO', 'gt bank', 'GTB', 'guarantee trust'],
  ['Kuda', 'Kuda Microfinance Bank', 'kuda bank', 'Kuda MFB', 'kudabank'],
  ['Moniepoint', 'MONIE POINT', 'money point', 'moniepoint mfb', 'monipoint'],
  ['MTN Momo PSB', 'MoMo Payment Service Bank', 'momo', 'mtn momo'],
  ['9 Payment Service Bank', '9 PAYMENT SOLUTIONS BANK', '9PSB', '9 psb'],
  ['OPay', 'Opay Digital Services Limited', 'o-pay', 'O pay', 'paycom', 'opay bank'],
  ['PalmPay', 'PALMPAY', 'palm pay', 'pampay'],
  ['Polaris Bank', 'POLARIS BANK', 'Skye bank'],
  ['Stanbic IBTC Bank', 'StanbicIBTC Bank', 'ibtc', 'stanbic bank', 'stambic'],
  ['Union Bank', 'Union Bank of Nigeria', 'unionbank'],
  ['United Bank for Africa', 'UNITED BANK FOR AFRICA PLC', 'UBA', 'u.b.a', 'uba bank'],
  ['Unity Bank', 'UNITY BANK', 'unity'],
  ['Wema Bank', 'WEMA BANK PLC', 'ALAT', 'wemabank'],
  ['Zenith Bank', 'ZENITH BANK PLC', 'Zenithbank', ' zenit ', '\u200ezénith'],
] as const;

describe.each([0, 1] as const)('in list %i', (column) => {
  const banks = BANKS.map((names) => ({ label: names[column] }));
  const find = (typed: string) => searchBanks(banks, typed).map(({ label }) => label);

  it.each(BANKS.flatMap((names) => names.map((typed) => [typed, names[column]])))(
    '%j finds %s first',
    (typed, name) => expect(find(typed)[0]).toBe(name),
  );

  it('keeps a bank in sight at every letter of its name', () => {
    for (const typed of ['GTBank', 'Zenithbank', 'First Bank of Nigeria', 'Kuda bank']) {
      const [bank] = find(typed);
      for (let length = 1; length < typed.length; length++)
        expect(find(typed.slice(0, length)), typed.slice(0, length)).toContain(bank);
    }
  });

  it('guesses only when nothing is spelt that way', () => {
    expect(find('unity')).toHaveLength(1);
    expect([find('barclays'), find('???'), find('z'.repeat(5_000))]).toEqual([[], [], []]);
    expect(find(' ')).toHaveLength(BANKS.length);
  });
});
