import { withoutSeparators } from '@money-transfer/core/common/reading';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useBusiness } from '../../stores/business';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';
import { Stack } from '../layout/Stack';

function Contact({ verb, text, url }: Record<'verb' | 'text' | 'url', string>): ReactElement {
  // A phone with no mail app rejects. The address is on the screen all the same.
  const open = (): void => void Linking.openURL(url).catch(() => undefined);
  return (
    <Tap role="link" aria-label={`${verb} support: ${text}`} onPress={open} style={styles.contact}>
      <Text variant="caption" weight={600} colour="brand">
        {text}
      </Text>
    </Tap>
  );
}

/** For someone who cannot get in to write a ticket. It needs no connection. */
export function SupportContacts(): ReactElement | null {
  const { phone, email } = useBusiness((business) => business.support);
  if (!phone && !email) return null;
  return (
    <Stack row style={styles.row}>
      <Text variant="caption" colour="muted">
        Help:
      </Text>
      {phone && <Contact verb="Call" text={phone} url={`tel:${withoutSeparators(phone)}`} />}
      {email && <Contact verb="Email" text={email} url={`mailto:${email}`} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, flexWrap: 'wrap', justifyContent: 'center' },
  contact: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
  },
});
