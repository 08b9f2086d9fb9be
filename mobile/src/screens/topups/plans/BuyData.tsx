import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Bundle } from '@money-transfer/core/top-ups/bundles';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { CachedNote } from '../../../components/feedback/CachedNote';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { QueryState } from '../../../components/feedback/QueryState';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/basics/Text';
import { useBundleList, type BundleList } from '../../../hooks/topups/useBundleList';
import { useRoom } from '../../../theme/useRoom';
import { useRecipient } from '../people/useRecipient';
import { useBundles } from '../../../hooks/topups/useTopUps';
import type { ScreenProps } from '../../../navigation/routes';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { BundleTile, TILE_MARGIN } from './BundleTile';
import { BuyAgainStrip } from '../people/BuyAgainStrip';
import { ChosenBundle } from './ChosenBundle';
import { RecipientFields } from '../people/RecipientFields';
import { BundleFilters } from './BundleFilters';
import { TopUpPage } from '../TopUpPage';

const NO_ANCHORING = { disabled: true };

function NoBundles({
  bundleList,
  hasNetwork,
}: {
  bundleList: BundleList;
  hasNetwork: boolean;
}): ReactElement {
  if (!hasNetwork)
    return <EmptyState drawing="stall" title="Choose a network to see its bundles" />;
  return bundleList.onSale.length === 0 ? (
    <EmptyState drawing="stall" title="No bundles on sale" message="Try later, or buy airtime." />
  ) : (
    <EmptyState
      drawing="lens"
      title="No bundle matches"
      message="Try a size or price, like 2gb or 1500."
    />
  );
}

export function BuyData({ route }: ScreenProps<'Data'>): ReactElement {
  const forList = route.params?.forList ?? false;
  const { height } = useWindowDimensions();
  const { cramped } = useRoom();
  const recipient = useRecipient({ startBlank: forList });
  const catalogue = useBundles();
  const bundleList = useBundleList(catalogue.data, recipient.network);
  const { bestIds, favouriteIds, tab, setTab } = bundleList;
  const [chosenId, setChosenId] = useState<string>();
  const [asked, setAsked] = useState(false);
  const chosen = bundleList.onSale.find(({ id }) => id === chosenId);
  const list = useRef<FlashListRef<Bundle>>(null);
  const phoneInput = useRef<TextInput>(null);
  const [recipientHeight, setRecipientHeight] = useState(0);

  const choose = useCallback(
    (id: string) => {
      setChosenId(id);
      // Holds the tab, which would otherwise jump to Favourites when the first one is starred.
      setTab(tab);
    },
    [setTab, tab],
  );
  const renderTile = useCallback(
    ({ item }: { item: Bundle }) => (
      <BundleTile
        bundle={item}
        chosen={item.id === chosenId}
        best={bestIds.has(item.id)}
        favourite={favouriteIds.has(item.id)}
        onChoose={choose}
      />
    ),
    [bestIds, choose, chosenId, favouriteIds],
  );

  const header = (
    <View style={styles.header}>
      <Stack
        gap="xl"
        style={styles.recipient}
        onLayout={({ nativeEvent }) => setRecipientHeight(nativeEvent.layout.height)}
      >
        {!forList && <BuyAgainStrip only="data" />}
        <RecipientFields ref={phoneInput} recipient={recipient} />
      </Stack>
      {bundleList.onSale.length > 0 && (
        <BundleFilters
          bundleList={bundleList}
          // Lifts the results clear of the keyboard.
          onSearch={() => list.current?.scrollToOffset({ offset: recipientHeight })}
        />
      )}
    </View>
  );
  const footer = (
    <Stack gap="xs" style={[styles.footer, bundleList.search !== '' && { minHeight: height }]}>
      <CachedNote query={catalogue} align="center" />
      {bundleList.shown.some(({ sample }) => sample) && (
        <Text variant="caption" colour="muted" align="center">
          These are sample bundles, not the network&apos;s own offers.
        </Text>
      )}
    </Stack>
  );

  return (
    <TopUpPage
      title="Data"
      scroll={false}
      forList={forList}
      priceKobo={chosen?.priceKobo}
      summary={
        chosen ? (
          <ChosenBundle bundle={chosen} favourite={favouriteIds.has(chosen.id)} />
        ) : (
          <FieldMessage error={asked ? 'Choose a bundle.' : undefined} align="center" />
        )
      }
      onSubmit={(proceed) => {
        const to = recipient.check();
        if (!to) {
          list.current?.scrollToOffset({ offset: 0 });
          return phoneInput.current?.focus();
        }
        setAsked(!chosen);
        if (!chosen) return;
        proceed({ ...to, amountKobo: chosen.priceKobo, bundle: chosen });
      }}
    >
      <FlashList
        ref={list}
        testID="bundles"
        data={bundleList.shown}
        numColumns={cramped ? 2 : 3}
        keyExtractor={({ id }) => id}
        renderItem={renderTile}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHORING}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <QueryState query={catalogue}>
            {() => <NoBundles bundleList={bundleList} hasNetwork={!!recipient.network} />}
          </QueryState>
        }
      />
    </TopUpPage>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER - TILE_MARGIN },
  header: { paddingHorizontal: TILE_MARGIN, paddingBottom: SPACE.sm },
  recipient: { paddingTop: SPACE.lg, paddingBottom: SPACE.md },
  footer: { padding: SPACE.md },
});
