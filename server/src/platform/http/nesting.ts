import { malformed, type Refusal } from './refusal';

const MAX_NESTING = 16;

const nestsBeyond = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((part) => nestsBeyond(part, levels - 1)));

/** Checked before any schema, so that nothing later can recurse until the stack ends. */
export const nestingProblem = (json: unknown): Refusal | null =>
  nestsBeyond(json, MAX_NESTING)
    ? malformed(`A request can nest at most ${MAX_NESTING} levels deep.`)
    : null;
