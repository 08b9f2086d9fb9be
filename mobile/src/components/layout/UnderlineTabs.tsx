import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import type { ChoiceProps } from '../forms/choice';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

export function UnderlineTabs<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Tap
              key={choice.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(choice.value)}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Text
                weight={chosen ? 600 : 500}
                colour={chosen ? 'brand' : 'muted'}
                maxFontSizeMultiplier={1.5}
              >
                {choice.label}
              </Text>
            </Tap>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colours.rule },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colours.brand },
}));
