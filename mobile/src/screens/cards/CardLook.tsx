import { readCardName } from '@money-transfer/core/card-design';
import { formatNaira } from '@money-transfer/core/money';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { showChanged } from '../../hooks/useCards';
import { useFormRequest } from '../../hooks/useFormRequest';
import { useReaderForm } from '../../hooks/useReaderForm';
import { changeCard } from '../../services/cards';
import { CardFace, statusOf } from './CardFace';
import { ColourChoice } from './ColourChoice';
import { leaveScreen } from './routes';
import { SaveBar } from './SaveBar';
import type { CardProps } from './WithCard';

const READERS = { name: readCardName };

export function CardLook({ card }: CardProps): ReactElement {
  const [colour, setColour] = useState(card.colour);
  const form = useReaderForm(READERS, { name: card.name });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const saving = useFormRequest(form, ({ name }) =>
    showChanged(changeCard(card.id, { name, colour })).then(leaveScreen),
  );

  return (
    <Page title="Name and colour" footer={<SaveBar {...saving} />}>
      <Stack gap="md">
        <CardFace
          {...card}
          name={typedName}
          colour={colour}
          amount={formatNaira(card.balance)}
          caption="Available"
          status={statusOf(card)}
        />
        <ColourChoice value={colour} onChange={setColour} />
      </Stack>
      <FormField control={form.control} name="name" label="Card name" maxLength={48} systemFont />
    </Page>
  );
}
