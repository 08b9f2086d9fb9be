// What bridges make of vendors' lists: numbers as text, naira times 100 in floating point, nulls.
const bundle = { category: 'data', provider: 'mtn', providerName: 'MTN', sample: true };
const sized = { ...bundle, allowanceMb: 1024, validityHours: 24, priceKobo: 50_000 };

export const SAMPLES = {
  catalogue: [
    { ...sized, code: 'odd-text', name: '1GB, priced in text', priceKobo: '45000.00' },
    { ...sized, code: 'odd-float', name: '1GB, at ₦1,099.90', priceKobo: 1099.9 * 100 },
    { ...sized, code: 'odd-size', name: '2.3GB', allowanceMb: 2.3 * 1024, restrictions: null },
    { ...sized, code: 'broken-price', name: '1GB, at half a kobo more', priceKobo: 49_999.5 },
    { ...sized, code: 'broken-use', name: '1GB, for one game', restrictions: ['gaming'] },
    { ...sized, code: 'broken-kind', name: 'Motor insurance', category: 'insurance' },
  ],
  banks: [
    { code: ' 090999 ', name: 'Padded Microfinance Bank' },
    { code: null, name: 'Codeless Microfinance Bank' },
  ],
  'swap-terms': [
    {
      network: 'smile',
      rateBasisPoints: 6000,
      receivingPhone: '07020000000',
      transferMaxKobo: 100_000,
    },
  ],
};
