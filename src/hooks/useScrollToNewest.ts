import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { SPACE } from '../constants/metrics';

/** Brings the end of a group of items into view each time the group grows. */
export const useScrollToNewest = (count: number) => {
  const list = useRef<ScrollView>(null);
  const listHeight = useRef(Infinity);
  const shownCount = useRef(count);

  // A hidden tab can report a height of nothing, which says nothing about where things are.
  const onListLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    listHeight.current = layout.height || listHeight.current;
  };
  const onItemsLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height === 0) {
      return;
    }
    if (count > shownCount.current) {
      const y = layout.y + layout.height + SPACE.inset - listHeight.current;
      list.current?.scrollTo({ y: Math.max(0, y), animated: false });
    }
    shownCount.current = count;
  };
  return { list, onListLayout, onItemsLayout };
};
