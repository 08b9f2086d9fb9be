// Names for merchants that most cardholders meet. Matching works without them.
import type { Category } from './categories';

/** Each pattern must match the whole of a descriptor's name, in lower case and unspaced. */
const PATTERNS: Partial<Record<Category, Record<string, string>>> = {
  shopping: {
    Amazon: '(amazon|amzn)(mktp.*|marketplace.*|retail|eu)?',
    AliExpress: 'aliexpress.*',
    eBay: 'ebay',
    Etsy: 'etsy',
    Jumia: 'jumia',
    Konga: 'konga(online.*)?',
    Shein: 'shein',
    Temu: 'temu',
  },
  entertainment: {
    'Amazon Prime': '(amazon|amzn)prime.*|primevideo.*',
    Apple: 'apple|(apl)?itunes|aplapple',
    Audible: 'audible',
    Boomplay: 'boomplay.*',
    DStv: '(multichoice)?dstv',
    GOtv: '(multichoice)?gotv',
    Netflix: 'netflix.*',
    Patreon: 'patreon',
    PlayStation: '(sony)?playstation.*',
    Showmax: 'showmax.*',
    Spotify: 'spotify.*',
    Steam: 'steam(games|powered)?',
    YouTube: '(google)?youtube.*',
  },
  software: {
    Adobe: 'adobe(creative.*|systems.*)?',
    'Amazon Web Services': 'amazonwebservices.*|aws(emea)?',
    Canva: 'canva',
    Claude: 'anthropic|claude',
    DigitalOcean: 'digitalocean',
    Dropbox: 'dropbox',
    GitHub: 'github',
    GoDaddy: '(dnh)?godaddy',
    Google: 'google(services|temporary|play)?',
    'Google Ads': 'googleads',
    'Google Cloud': 'googlecloud',
    'Google One': '(google)?google(one|storage)',
    'Google Workspace': 'google(gsuite|workspace).*',
    LinkedIn: 'linkedin.*',
    Meta: 'facebk.*|facebook(ads)?|meta(ads|platforms)',
    Microsoft: 'microsoft.*|msft',
    Namecheap: 'namecheap',
    OpenAI: 'openai.*|chatgpt.*',
    Zoom: 'zoom(video.*)?',
  },
  food: { Chowdeck: 'chowdeck', Glovo: 'glovo(app)?', 'Uber Eats': 'ubereats.*' },
  transport: { Bolt: 'bolt', Uber: 'uber(rides|one)?' },
  travel: { Airbnb: 'airbnb', 'Booking.com': 'booking(com)?', Wakanow: 'wakanow' },
  betting: {
    '1xBet': '1xbet',
    Bet9ja: 'bet9ja',
    BetKing: 'betking',
    Betway: 'betway',
    SportyBet: 'sportybet.*',
  },
  bills: { Airtel: 'airtel', MTN: 'mtn', Starlink: 'starlink' },
  money: { Cowrywise: 'cowrywise', PiggyVest: 'piggyvest' },
  education: { Coursera: 'course?ra', Duolingo: 'duolingo', Udemy: 'udemy.*' },
};

export interface WellKnown {
  name: string;
  category: Category;
}

const WELL_KNOWN = Object.entries(PATTERNS).flatMap(([category, patterns]) =>
  Object.entries(patterns).map(([name, pattern]) => ({
    name,
    category: category as Category,
    pattern: new RegExp(`^(${pattern})$`),
  })),
);

export const wellKnown = (key: string): WellKnown | undefined =>
  WELL_KNOWN.find(({ pattern }) => pattern.test(key));
