import type { ReactElement } from 'react';
import { Image } from 'react-native';
import MARK from '../../../assets/mark.png';
import { useBusiness } from '../../stores/business';
import { Stack } from '../layout/Stack';
import { Text } from './Text';

interface WordmarkProps {
  size?: number;
  markOnly?: boolean;
}

export function Wordmark({ size = 32, markOnly }: WordmarkProps): ReactElement {
  const name = useBusiness((business) => business.name);
  return (
    <Stack row gap="sm" accessible role="img" aria-label={name}>
      <Image source={MARK} aria-hidden fadeDuration={0} style={{ width: size, height: size }} />
      {!markOnly && (
        <Text
          variant={size > 32 ? 'heading' : 'title'}
          weight={700}
          colour="brand"
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </Text>
      )}
    </Stack>
  );
}
