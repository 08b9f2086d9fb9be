import type { Beneficiary } from '@money-transfer/core/transfers/api';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Mark } from '../../components/basics/Mark';
import { Section } from '../../components/layout/Section';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { useBeneficiaries } from '../../hooks/send/useTransfers';
import { SPACE } from '../../theme/metrics';
import { BeneficiarySheet } from './BeneficiarySheet';

const SHOWN_ON_TOP = 10;

export function Beneficiaries({
  onChoose,
}: {
  onChoose: (beneficiary: Beneficiary) => void;
}): ReactElement {
  const { data: saved, isError, refetch } = useBeneficiaries();
  const [listOpen, setListOpen] = useState(false);

  if (!saved) {
    return (
      <Section
        title="Beneficiaries"
        action={isError ? { label: 'Try again', onPress: refetch } : undefined}
      >
        <Text colour="muted">
          {isError ? 'Your saved accounts did not load.' : 'Your saved accounts will appear here.'}
        </Text>
      </Section>
    );
  }
  const seeAll = { label: 'Manage', onPress: () => setListOpen(true) };
  return (
    <Section title="Beneficiaries" action={saved.length > 0 ? seeAll : undefined}>
      {saved.length === 0 ? (
        <Text colour="muted">None yet. Enter an account below to add your first beneficiary.</Text>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {saved.slice(0, SHOWN_ON_TOP).map((beneficiary) => (
            <Tap
              key={beneficiary.id}
              aria-label={`${beneficiary.accountName}, ${beneficiary.bankName}`}
              onPress={() => onChoose(beneficiary)}
              style={styles.person}
            >
              <Mark name={beneficiary.accountName} size={48} />
              <Text variant="caption" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {beneficiary.accountName}
              </Text>
              <Text variant="caption" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {beneficiary.bankName}
              </Text>
            </Tap>
          ))}
        </ScrollView>
      )}
      <BeneficiarySheet
        visible={listOpen}
        saved={saved}
        onChoose={onChoose}
        onClose={() => setListOpen(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm },
  person: { width: 88, alignItems: 'center', gap: 2 },
});
