import type { RouteTable } from '../../common/route';
import { PhoneParams } from '../api';
import { PeopleStatus, PersonHistory } from './api';

export const PERSON_ROUTES = {
  'GET /top-ups/people': {
    access: 'unlocked',
    summary: 'What each number usually gets, and when its bundle should end',
    reply: PeopleStatus,
  },
  'GET /top-ups/people/:phone': {
    access: 'unlocked',
    summary: 'Cost by month and receipts, for a number and those that share its name',
    params: PhoneParams,
    reply: PersonHistory,
  },
} satisfies RouteTable;
