import type { Feature } from '../feature';
import { airtimeKind } from './airtime';

export const topups: Feature = { paymentKinds: [airtimeKind] };
