import { readCardName } from '@money-transfer/core/cards/design';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '../../components/forms/FormField';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useBalanceFigure } from '../../hooks/home/useHiddenBalance';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { showChanged } from '../../hooks/cards/useCards';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { changeCard } from '../../services/cards/cards';
import { CardFace, statusOf } from './CardFace';
import { ColourChoice } from './ColourChoice';
import { leaveScreen } from './routes';
import { SaveBar } from './SaveBar';
import type { CardProps } from './WithCard';

const READERS = { name: readCardName };

export function CardLook({ card }: CardProps): ReactElement {
  const figure = useBalanceFigure();
  const ifFocused = useIfFocused();
  const [colour, setColour] = useState(card.colour);
  const form = useReaderForm(READERS, { name: card.name });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const saving = useFormRequest(form, ({ name }) =>
    showChanged(changeCard(card.id, { name, colour })).then(() => ifFocused(leaveScreen)),
  );

  return (
    <Page title="Name and colour" footer={<SaveBar {...saving} />}>
      <Stack gap="md">
        <CardFace
          {...card}
          name={typedName}
          colour={colour}
          amount={figure(card.balance)}
          caption="Available"
          status={statusOf(card)}
        />
        <ColourChoice value={colour} onChange={setColour} />
      </Stack>
      <FormField control={form.control} name="name" label="Card name" maxLength={48} />
    </Page>
  );
}
