export const PHONE_MAKES = [
  {
    value: 'transsion',
    label: 'Tecno, Infinix, itel',
    makers: /tecno|infinix|itel/i,
    steps: [
      'Open Phone Master, then Auto-start management, and allow this app.',
      'In Settings, open Battery Lab or Power Marathon. Turn off Power Boost, and power saving for this app.',
      'Open your recent apps and lock this one, so that cleaning skips it.',
      'Keep this app out of the Freezer.',
    ],
  },
  {
    value: 'samsung',
    label: 'Samsung',
    makers: /samsung/i,
    steps: [
      'In Settings, open Battery, then Background usage limits.',
      'Add this app to Never sleeping apps.',
    ],
  },
  {
    value: 'xiaomi',
    label: 'Xiaomi, Redmi',
    makers: /xiaomi|redmi|poco/i,
    steps: [
      'In this app’s settings, turn on Autostart.',
      'Under Battery saver, choose No restrictions.',
    ],
  },
  {
    value: 'apple',
    label: 'iPhone',
    makers: /apple/i,
    steps: [
      'In this app’s notification settings, choose Immediate Delivery.',
      'If you use a Focus, add this app to those it allows.',
    ],
  },
  {
    value: 'other',
    label: 'Other',
    makers: /./,
    steps: [
      'In this app’s settings, open Battery and choose Unrestricted.',
      'Under Mobile data, allow background data, also while Data Saver is on.',
    ],
  },
] as const;

export type PhoneMake = (typeof PHONE_MAKES)[number];

export const makeOf = (manufacturer: string | null): PhoneMake =>
  PHONE_MAKES.find(({ makers }) => makers.test(manufacturer ?? '')) ?? PHONE_MAKES[0];
