import { readNewPassword, readPassword } from '@money-transfer/core/common/fields';
import type { ReactElement } from 'react';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import type { ScreenProps } from '../../navigation/routes';
import { replacePassword } from '../../services/settings/account';
import { PasswordField } from '../auth/PasswordField';
import { SubmitBar } from '../auth/SubmitBar';
import { announceChange } from './announceChange';

export function NewPassword({ navigation }: ScreenProps<'NewPassword'>): ReactElement {
  const ifFocused = useIfFocused();
  const form = useReaderForm({ currentPassword: readPassword, newPassword: readNewPassword });
  const request = useFormRequest(form, async (change) => {
    await replacePassword(change);
    announceChange('password');
    ifFocused(navigation.goBack);
  });
  return (
    <Page title="Change password" footer={<SubmitBar label="Save password" {...request} />}>
      <Stack>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          isNew
          onSubmitEditing={request.submit}
        />
      </Stack>
    </Page>
  );
}
