import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../components/basics/Icon';
import { IconBadge } from '../../components/basics/IconBadge';
import { Stack } from '../../components/layout/Stack';
import type { Tone } from '../../theme/palette';
import { Intro } from './Intro';

interface AnnouncementProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Fills a page that has one thing to say. */
export function Announcement({ icon, tone, ...words }: AnnouncementProps): ReactElement {
  return (
    <Stack gap="xl" style={styles.centred}>
      <IconBadge icon={icon} tone={tone} size={80} />
      <Intro {...words} align="center" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
