import { v7 as timeOrderedId } from 'uuid';

/** Ids rise with time, which keeps the indexes on them compact. */
export const newId = (): string => timeOrderedId();
