import type { Problem } from '@money-transfer/core/common/api';

const NO_ANSWER: Problem = {
  code: 'unanswered',
  message: 'We could not reach the server. Check your connection and try again.',
};

/** What every call to the server throws. Its message is fit to show. */
export class RequestFailure extends Error {
  /** Null when no reply arrived. */
  readonly status: number | null;
  readonly problem: Problem;
  /** A timeout, a dropped connection or a 5xx: the request may or may not have taken effect. */
  readonly unanswered: boolean;

  constructor(status: number | null, body?: unknown) {
    // A reply that is not ours, such as a carrier's error page, says nothing about the request.
    const isOurs = status !== null && isProblem(body);
    const problem = isOurs ? body : NO_ANSWER;
    super(problem.message);
    this.name = 'RequestFailure';
    this.status = status;
    this.problem = problem;
    this.unanswered = !isOurs || status >= 500;
  }
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export const failedWith = (error: unknown, code: string): boolean =>
  error instanceof RequestFailure && error.problem.code === code;

/** The server never weighed what the user typed, so a form keeps it for another try. */
export const wasNotJudged = ({ unanswered, problem }: RequestFailure): boolean =>
  unanswered || ['offline', 'not_received', 'still_waiting'].includes(problem.code);

export const wentUnanswered = (error: unknown): boolean =>
  error instanceof RequestFailure && error.unanswered;
