import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { Feature } from '../../navigation/feature';
import { GetHelpRow, SupportButton, SupportRow } from './EntryPoints';
import { NewTicket } from './NewTicket';
import { Support } from './Support';
import { Ticket } from './Ticket';

declare module '../../navigation/routes' {
  interface StackParams {
    Support: undefined;
    NewTicket: { about: Transaction; words?: { subject: string; message: string } } | undefined;
    Ticket: { ticketId: string };
  }
}

export const supportFeature: Feature = {
  screens: { Support, NewTicket, Ticket },
  HomeAction: SupportButton,
  ReceiptSection: GetHelpRow,
  settingsRows: [{ Row: SupportRow }],
};
