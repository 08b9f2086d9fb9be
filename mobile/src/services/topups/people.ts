import { nationalPhone } from '@money-transfer/core/people/phone';
import type { PeopleStatus, PersonHistory } from '@money-transfer/core/top-ups/people/api';
import type { NewRoutine, Routine, RoutineChange } from '@money-transfer/core/top-ups/routines/api';
import { api } from '../client/client';

export const fetchPeople = (): Promise<PeopleStatus> => api('GET /top-ups/people');

export const fetchPerson = (phone: string): Promise<PersonHistory> =>
  api('GET /top-ups/people/:phone', { params: { phone: nationalPhone(phone) } });

export const listRoutines = async (): Promise<Routine[]> =>
  (await api('GET /top-ups/routines')).items;

export const startRoutine = (body: NewRoutine): Promise<Routine> =>
  api('POST /top-ups/routines', { body });

export const changeRoutine = (id: string, body: RoutineChange): Promise<Routine> =>
  api('PATCH /top-ups/routines/:id', { params: { id }, body });

export const endRoutine = async (id: string): Promise<Routine[]> =>
  (await api('DELETE /top-ups/routines/:id', { params: { id } })).items;
