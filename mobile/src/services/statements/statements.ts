import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { PrintableStatement, StatementQuery } from '@money-transfer/core/statements/api';
import { api, whileUnlocked } from '../client/client';

/** Years of transactions are megabytes, on a line that may be slow. */
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export async function fetchStatementCsv(query: StatementQuery): Promise<string> {
  const call = { query, download: 'text/csv', timeoutMs: DOWNLOAD_TIMEOUT_MS };
  // Decoding may drop the byte order mark, by which a spreadsheet knows the encoding.
  return (await api('GET /statement', call).then(whileUnlocked)).replace(/^\ufeff?/, '\ufeff');
}

export const fetchPrintableStatement = (query: StatementQuery): Promise<PrintableStatement> =>
  api('GET /statement/printable', { query, timeoutMs: MINUTE_MS }).then(whileUnlocked);
