import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

interface RecordListProps<Item> {
  readonly items: readonly Item[];
  readonly header?: ReactElement;
  readonly row: (item: Item) => ReactElement;
}

/** Renders only the rows near the screen, a few at a time, so that thousands scroll as well as five. */
export function RecordList<Item extends { readonly id: string }>({
  items,
  header,
  row,
}: RecordListProps<Item>): ReactNode {
  return (
    <FlatList
      testID="list"
      data={items}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={header}
      initialNumToRender={12}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerClassName="w-full max-w-2xl self-center pb-32"
    />
  );
}
