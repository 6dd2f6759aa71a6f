import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { BottomSpacer } from '../../../components/Screen';
import { insertGroupHeaders } from '../../../lib/collections/insertGroupHeaders';

interface GroupedListProps<Item> {
  /** Ordered by group. */
  items: Item[];
  getGroupKey(item: Item): string;
  renderGroupHeader(groupKey: string): ReactElement;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached(): void;
}

export function GroupedList<Item extends { id: string }>(props: GroupedListProps<Item>) {
  const { items, getGroupKey, renderGroupHeader, renderItem } = props;
  const rows = useMemo(() => insertGroupHeaders(items, getGroupKey), [items, getGroupKey]);
  return (
    <FlashList
      data={rows}
      keyExtractor={row => (row.type === 'header' ? row.groupKey : row.item.id)}
      getItemType={row => row.type}
      renderItem={({ item: row }) =>
        row.type === 'header' ? renderGroupHeader(row.groupKey) : renderItem(row.item)
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={props.onEndReached}
      ListHeaderComponent={props.header}
      ListFooterComponent={
        <>
          {props.footer}
          <BottomSpacer />
        </>
      }
    />
  );
}
