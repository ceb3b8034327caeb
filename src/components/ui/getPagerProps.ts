import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Returns the props that make a `FlatList` a horizontal pager. `onPageChange` is called on every scroll event. */
export function getPagerProps(pageWidth: number, onPageChange: (pageIndex: number) => void) {
  return {
    horizontal: true,
    pagingEnabled: true,
    showsHorizontalScrollIndicator: false,
    getItemLayout: (_items: unknown, index: number) => ({
      index,
      length: pageWidth,
      offset: pageWidth * index,
    }),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onPageChange(Math.round(nativeEvent.contentOffset.x / pageWidth)),
  };
}
