import type { Routine } from '@money-transfer/core/top-ups/routines/api';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '../../services/client/cache';
import type { RequestFailure } from '../../services/client/failure';
import { endRoutine, listRoutines } from '../../services/topups/people';
import { HABITS_KEY } from './useTopUps';

const queryKey = [...HABITS_KEY, 'routines'];

export const useRoutines = (): UseQueryResult<Routine[]> =>
  useQuery({ queryKey, queryFn: listRoutines, meta: { persist: true } });

export const isDue = ({ dueAt, totalKobo }: Routine): boolean => !!dueAt && totalKobo > 0;

async function show(change: (routines: Routine[]) => Routine[]): Promise<void> {
  // A read that left before the change would bring the old state back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Routine[]>(queryKey, (routines = []) => change(routines));
}

/** Starts or changes a routine, and is done once every screen shows it. */
export const useRoutineChange = <Change>(
  send: (change: Change) => Promise<Routine>,
): UseMutationResult<Routine, RequestFailure, Change> =>
  useMutation({
    mutationFn: send,
    onSuccess: (routine) =>
      show((routines) =>
        routines.some(({ id }) => id === routine.id)
          ? routines.map((kept) => (kept.id === routine.id ? routine : kept))
          : [...routines, routine],
      ),
  });

export const useRoutineEnding = (): UseMutationResult<Routine[], RequestFailure, string> =>
  useMutation({ mutationFn: endRoutine, onSuccess: (left) => show(() => left) });
