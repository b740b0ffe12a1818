import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';

interface Props<T> {
  items: T[];
  renderCard(item: T): ReactElement;
  empty: ReactElement;
}

const styles = StyleSheet.create({
  // The last card can scroll clear of a floating button.
  content: { paddingTop: SPACE.gap, paddingBottom: 88 },
  cell: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
});

const NO_ANCHOR = { disabled: true };

/** A long list of cards. It returns to the top when a new card comes first. */
export const CardList = <T extends { id: string }>({
  items,
  renderCard,
  empty,
}: Props<T>) => {
  const list = useRef<FlashListRef<T>>(null);
  const firstId = items.at(0)?.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstId]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.cell}>{renderCard(item)}</View>
      )}
      ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    />
  );
};
