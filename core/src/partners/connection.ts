/**
 * True when a request surely never left. It is judged by the system call, since a code such as
 * EHOSTUNREACH can also end an open connection.
 */
export function neverConnected(error: unknown): boolean {
  // A host with several addresses fails once for each.
  if (error instanceof AggregateError) return error.errors.every(neverConnected);
  // `fetch` wraps the system's error.
  if (error instanceof TypeError && error.cause) return neverConnected(error.cause);
  const { syscall, code } = Object(error) as { syscall?: string; code?: string };
  return syscall === 'connect' || syscall === 'getaddrinfo' || code === 'UND_ERR_CONNECT_TIMEOUT';
}
