import type { ProductLine } from '@money-transfer/core/business/products';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { createContext, use, type ComponentType, type ReactElement } from 'react';
import type { PaymentDraft } from '../services/pay/payments';
import type { Routes, ScreenProps } from './routes';

/** The places where a feature may draw, each with what it is told there. */
interface SlotProps {
  /** An `IconButton` at the right of Home's greeting. */
  HomeAction: object;
  /** Between Home's tiles and its recent transactions. */
  HomeSection: object;
  /** On "Has it landed?", beneath the latest money in, while its box is empty. */
  CheckSection: object;
  /** Above the rows of Confirm; usually a `Callout`, or null. */
  ConfirmWarning: { draft: PaymentDraft };
  /** Beneath a Result's timeline, once the server has the payment. One transaction a line. */
  ResultSection: { transactions: Transaction[] };
  /** Beneath a receipt, and not part of what is shared. */
  ReceiptSection: { transaction: Transaction };
  /** Mounted from sign-in to sign-out, also beneath the lock. */
  WhileSignedIn: object;
  /** Mounted only while unlocked, once screens can be opened. */
  WhileUnlocked: object;
}

type Slots = { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };

export type TileName =
  'Send' | 'Airtime' | 'Data' | 'TV' | 'Electricity' | 'Swap' | 'Gift cards' | 'Cards';

/** All that one part of the wallet adds to the app. */
export interface Feature extends Slots {
  screens?: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
  /** What each of its tiles on Home does. Home decides their order and icons. */
  tiles?: Partial<Record<TileName, () => void>>;
  tabs?: Partial<Record<'Cards' | 'Settings', ComponentType>>;
  /** Each draws one `ListRow` or `SwitchRow` in the Settings panel, unless its product is off. */
  settingsRows?: { Row: ComponentType; soldAs?: ProductLine }[];
}

// A context rather than an import, since the screens that read the list are themselves on it.
export const FeaturesContext = createContext<readonly Feature[]>([]);

export const useFeatures = (): readonly Feature[] => use(FeaturesContext);

/** Draws what every feature supplies for one place. */
export function Slot<Name extends keyof SlotProps>({
  name,
  props,
}: {
  name: Name;
  props: SlotProps[Name];
}): ReactElement[] {
  return useFeatures().flatMap((slots: Slots, index) => {
    const Filling: ComponentType<SlotProps[Name]> | undefined = slots[name];
    return Filling ? [<Filling key={index} {...props} />] : [];
  });
}
