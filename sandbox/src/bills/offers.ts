// The companies and brands are real. Every price is made up.
import { formatNairaShort, naira } from '@money-transfer/core/money/naira';
import type { Offer } from '@money-transfer/core/partners/catalogue';

const TV_PROVIDERS = {
  DStv: { Padi: 4_400, Yanga: 6_000, Confam: 11_000, Compact: 19_000, Premium: 44_500 },
  GOtv: { Smallie: 1_900, Jinja: 3_900, Jolli: 5_800, Max: 8_500, Supa: 11_400 },
  Startimes: { Nova: 2_100, Basic: 4_000, Classic: 6_000, Super: 9_500 },
};

const DISTRIBUTION_COMPANIES = {
  aba: 'Aba Electric',
  abuja: 'Abuja Electricity (AEDC)',
  benin: 'Benin Electricity (BEDC)',
  eko: 'Eko Electricity (EKEDC)',
  enugu: 'Enugu Electricity (EEDC)',
  ibadan: 'Ibadan Electricity (IBEDC)',
  ikeja: 'Ikeja Electric (IKEDC)',
  jos: 'Jos Electricity (JED)',
  kaduna: 'Kaduna Electric (KAEDCO)',
  kano: 'Kano Electricity (KEDCO)',
  'port-harcourt': 'Port Harcourt Electricity (PHED)',
  yola: 'Yola Electricity (YEDC)',
};

const GIFT_BRANDS = {
  Amazon: [10_000, 25_000, 50_000, 100_000],
  Apple: [5_000, 10_000, 25_000, 50_000],
  'Google Play': [2_000, 5_000, 10_000, 25_000],
  Jumia: [1_000, 2_000, 5_000, 10_000, 20_000, 50_000],
  Netflix: [5_000, 10_000, 20_000],
  PlayStation: [15_000, 30_000, 75_000],
  Shoprite: [2_000, 5_000, 10_000, 20_000],
  Spotify: [1_500, 4_500, 9_000],
  Steam: [10_000, 20_000, 50_000],
};

const slug = (name: string): string => name.toLowerCase().replaceAll(' ', '-');

const bouquets = Object.entries(TV_PROVIDERS).flatMap(([providerName, prices]) =>
  Object.entries(prices).map(([bouquet, price]): Offer => ({
    category: 'cable',
    provider: slug(providerName),
    providerName,
    code: slug(`${providerName} ${bouquet}`),
    name: `${providerName} ${bouquet}`,
    priceKobo: naira(price),
    validityHours: 30 * 24,
  })),
);

const electricity = Object.entries(DISTRIBUTION_COMPANIES).map(
  ([provider, providerName]): Offer => ({
    category: 'electricity',
    provider,
    providerName,
    code: `electricity-${provider}`,
    name: providerName,
    priceKobo: null,
  }),
);

const giftCards = Object.entries(GIFT_BRANDS).flatMap(([brand, prices]) =>
  prices.map((price): Offer => ({
    category: 'giftcard',
    provider: slug(brand),
    providerName: brand,
    code: `gift-${slug(brand)}-${price}`,
    name: `${brand} ${formatNairaShort(naira(price))} gift card`,
    priceKobo: naira(price),
  })),
);

export const BILL_OFFERS: Offer[] = [...bouquets, ...electricity, ...giftCards].map((offer) => ({
  ...offer,
  sample: true,
}));
