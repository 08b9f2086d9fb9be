import { IdParams, pageOf } from '../../common/api';
import type { RouteTable } from '../../common/route';
import { NewRoutine, Routine, RoutineChange } from './api';

export const ROUTINE_ROUTES = {
  'GET /top-ups/routines': {
    access: 'unlocked',
    summary: "Routines, at today's prices",
    reply: pageOf(Routine),
  },
  'POST /top-ups/routines': {
    access: 'unlocked',
    summary: 'Start a routine. It asks when it is due, and never pays by itself',
    body: NewRoutine,
    reply: Routine,
  },
  'PATCH /top-ups/routines/:id': {
    access: 'unlocked',
    summary: 'Change or pause a routine, or skip a turn or one of its lines',
    params: IdParams,
    body: RoutineChange,
    reply: Routine,
  },
  'DELETE /top-ups/routines/:id': {
    access: 'unlocked',
    summary: 'End a routine, and give those that are left',
    params: IdParams,
    reply: pageOf(Routine),
  },
} satisfies RouteTable;
