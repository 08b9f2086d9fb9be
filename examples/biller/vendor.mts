// Kiosk, a made-up vendor with the habits of real ones. It keeps nothing when it stops.
//
// A number's last four digits choose what happens: 0000 is nobody's, 0016 fails, 0099 gets an error
// page though it is delivered, and 0040 is delivered and then reversed. Any other is delivered.
import { randomInt } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const { KIOSK_URL, KIOSK_API_KEY, KIOSK_CALLBACK_URL } = process.env;
if (!KIOSK_URL || !KIOSK_API_KEY) throw new Error('Set KIOSK_URL and KIOSK_API_KEY.');

interface Request {
  requestId: string;
  service: string;
  customer: string;
  amount: string;
  plan?: string;
}

interface Sale extends Request {
  code: string;
  status: string;
  saleId: string;
  /** What the float paid: the amount, less a commission. */
  charged: string;
  token?: string;
  units?: string;
}

const NETWORKS = { mtn: 'MTN', airtel: 'Airtel', glo: 'Glo', '9mobile': '9mobile' };
const SERVICES = [
  ...Object.entries(NETWORKS).flatMap(([id, name]) => [
    { id, kind: 'airtime', name },
    {
      id: `${id}-data`,
      kind: 'data',
      name,
      plans: [
        { code: `${id}-1gb`, name: '1GB Daily', price: '499.90', mb: 1024, days: 1 },
        { code: `${id}-3gb`, name: '3GB Monthly', price: '2,000.00', mb: 3072, days: 30 },
      ],
    },
  ]),
  { id: 'ikeja', kind: 'power', name: 'Ikeja Electric' },
];
const STEP_MS = 300;
const COMMISSION = 0.03;

const sales = new Map<string, Sale>();
let floatNaira = 1_000_000;

function later(sale: Sale, steps: number, change: Partial<Sale>): void {
  setTimeout(() => {
    Object.assign(sale, change);
    const body = JSON.stringify({ requestId: sale.requestId });
    // Told once, and never again.
    if (KIOSK_CALLBACK_URL) fetch(KIOSK_CALLBACK_URL, { method: 'POST', body }).catch(() => {});
  }, steps * STEP_MS);
}

function refusalOf({ service, customer, amount, plan }: Request): string | undefined {
  const sold = SERVICES.find(({ id }) => id === service);
  if (!sold || ('plans' in sold && !sold.plans?.some(({ code }) => code === plan))) return '010';
  if (customer.endsWith('0000')) return '011';
  if (customer.endsWith('0016')) return '016';
  return Number(amount) > floatNaira ? '018' : undefined;
}

function pay(request: Request): object | undefined {
  if (sales.has(request.requestId)) return { code: '014', status: 'REQUEST ID ALREADY EXISTS' };
  const refusal = refusalOf(request);
  const charged = (refusal ? 0 : Number(request.amount) * (1 - COMMISSION)).toFixed(2);
  const sale = {
    ...request,
    code: refusal ?? '000',
    status: 'completed',
    saleId: `K${sales.size + 1}`,
    charged,
  };
  sales.set(request.requestId, sale);
  if (refusal) return sale;

  floatNaira -= Number(charged);
  later(sale, 1, { status: 'delivered' });
  if (request.service === 'ikeja') {
    const token = `Token : ${Array.from({ length: 5 }, () => randomInt(1000, 10_000)).join('-')}`;
    later(sale, 3, { token, units: `${(Number(request.amount) / 60).toFixed(1)} kWh` });
  }
  if (request.customer.endsWith('0040')) later(sale, 6, { code: '040', status: 'reversed' });
  return request.customer.endsWith('0099') ? undefined : sale;
}

const ROUTES: Record<string, (request: Request) => object | undefined> = {
  '/pay': pay,
  '/requery': ({ requestId }) => sales.get(requestId) ?? { code: '015' },
  '/services': () => ({ code: '000', services: SERVICES }),
  '/verify': ({ customer }) =>
    customer.endsWith('0000')
      ? { code: '000', error: 'WRONG_METER' }
      : { code: '000', name: 'ADA OKAFOR' },
  '/balance': () => ({ code: '000', balance: floatNaira.toFixed(2) }),
  '/sales': () => ({ code: '000', sales: [...sales.values()] }),
};

const { hostname, port } = new URL(KIOSK_URL);
createServer((request, response) => {
  if (request.headers['api-key'] !== KIOSK_API_KEY) return void response.writeHead(401).end();
  json(request)
    .then((body) => {
      const reply = ROUTES[request.url ?? '']?.(body as Request);
      if (reply) response.end(JSON.stringify(reply));
      else response.writeHead(502).end('<h1>Bad Gateway</h1>');
    })
    .catch(() => response.writeHead(400).end());
}).listen(Number(port), hostname, () => console.log(`Kiosk is listening at ${KIOSK_URL}.`));
