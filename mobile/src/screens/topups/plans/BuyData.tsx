import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { formerPriceKobo } from '@money-transfer/core/top-ups/bundle-advice';
import { validityGroup, type Bundle } from '@money-transfer/core/top-ups/bundles';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { CachedNote } from '../../../components/feedback/CachedNote';
import { IconButton } from '../../../components/basics/IconButton';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { QueryState } from '../../../components/feedback/QueryState';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/basics/Text';
import { useBundleList } from '../../../hooks/topups/useBundleList';
import { useRoom } from '../../../theme/useRoom';
import { useRecipient } from '../people/useRecipient';
import { useBundles, useHabits } from '../../../hooks/topups/useTopUps';
import type { ScreenProps } from '../../../navigation/routes';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { BundleTile, TILE_MARGIN } from './BundleTile';
import { BuyAgainStrip } from '../people/BuyAgainStrip';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { CheaperPlanCard } from './CheaperPlan';
import { NetworkBadge } from './NetworkBadge';
import { NoBundles } from './NoBundles';
import { ChosenBundle } from './ChosenBundle';
import { RecipientFields } from '../people/RecipientFields';
import { BundleFilters } from './BundleFilters';
import { TopUpPage } from '../TopUpPage';

const NO_ANCHORING = { disabled: true };

/** Below this height, the search waits behind a button and the footer is lower. */
const SHORT_SCREEN = 700;

export function BuyData({ route }: ScreenProps<'Data'>): ReactElement {
  const forList = route.params?.forList ?? false;
  const editing = route.params?.editing;
  const { height } = useWindowDimensions();
  const isShort = height < SHORT_SCREEN;
  const { cramped } = useRoom();
  const recipient = useRecipient({ editing, startBlank: forList, startWith: route.params?.phone });
  const catalogue = useBundles();
  const bundleList = useBundleList(
    catalogue.data,
    recipient.network,
    editing?.bundle && validityGroup(editing.bundle),
  );
  const { bestIds, favouriteIds, sought, tab, setTab } = bundleList;
  const [chosenId, setChosenId] = useState(editing?.bundle?.id);
  const recent = useHabits().data?.recent;
  const { ownPhone } = useSavedNumbers();
  const [searching, setSearching] = useState(false);
  const [choosingNetwork, setChoosingNetwork] = useState(false);
  const [asked, setAsked] = useState(false);
  const chosen = bundleList.onSale.find(({ id }) => id === chosenId);
  const list = useRef<FlashListRef<Bundle>>(null);
  const phoneInput = useRef<TextInput>(null);
  const [recipientHeight, setRecipientHeight] = useState(0);

  const choose = useCallback(
    (id: string) => {
      setChosenId(id);
      // Holds the tab, which would otherwise jump to Favourites when the first one is starred.
      if (!sought) setTab(tab);
    },
    [setTab, sought, tab],
  );
  const renderTile = useCallback(
    ({ item }: { item: Bundle }) => (
      <BundleTile
        bundle={item}
        chosen={item.id === chosenId}
        best={bestIds.has(item.id)}
        favourite={favouriteIds.has(item.id)}
        wasKobo={formerPriceKobo(item, recent ?? [])}
        onChoose={choose}
      />
    ),
    [bestIds, choose, chosenId, favouriteIds, recent],
  );

  const { phone, name, network } = recipient;
  const isKnown = !!name || !!recent?.some((topUp) => topUp.phone === phone);
  // A new number's network is a guess, so where there is room its tiles take Buy again's place.
  const isFolded = phone && network && !choosingNetwork && !cramped && (isShort || isKnown);
  const hasSearch = !isShort || searching;
  const whose = phone === ownPhone ? 'you' : name;

  const header = (
    <View style={styles.header}>
      <Stack
        gap="sm"
        style={styles.recipient}
        onLayout={({ nativeEvent }) => setRecipientHeight(nativeEvent.layout.height)}
      >
        <RecipientFields
          ref={phoneInput}
          compact={!cramped}
          folded={
            isFolded && <NetworkBadge network={network} onPress={() => setChoosingNetwork(true)} />
          }
          recipient={{
            ...recipient,
            chooseNetwork(picked) {
              recipient.chooseNetwork(picked);
              setChoosingNetwork(false);
            },
          }}
        />
        {!forList && (isFolded || isKnown) && (
          <BuyAgainStrip
            only="data"
            compact
            first={<CheaperPlanCard phone={phone} network={network} />}
          />
        )}
      </Stack>
      {bundleList.onSale.length > 0 && (
        <BundleFilters
          bundleList={bundleList}
          searchField={
            hasSearch ? { autoFocus: searching, onFocus: () => setSearching(true) } : undefined
          }
          // Lifts the results clear of the keyboard.
          onSearch={() => list.current?.scrollToOffset({ offset: recipientHeight - SPACE.sm })}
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
      whose={phone && !cramped ? whose : undefined}
      action={
        !hasSearch && (
          <IconButton icon="search" label="Open search" onPress={() => setSearching(true)} />
        )
      }
      compact={isShort}
      scroll={false}
      forList={forList}
      editing={editing}
      chosenId={chosenId}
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
  header: { paddingHorizontal: TILE_MARGIN, paddingBottom: SPACE.xs },
  recipient: { paddingVertical: SPACE.sm },
  footer: { padding: SPACE.md },
});
