import { FlashList } from "@shopify/flash-list";
import { clsx } from "clsx";
import { type ReactElement, useDeferredValue } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useViewport } from "@/theme/hooks";

import { Section } from "../Section";

export type ListGroup<Item> = {
  key: string;
  label?: string;
  note?: string;
  action?: { label: string; onPress: () => void };
  items: readonly Item[];
};

type Props<Item> = {
  groups: readonly ListGroup<Item>[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so one keeps no state of its own. */
  renderRow: (item: Item) => ReactElement;
  /** Above the list on a phone, and in a column beside it on a tablet. */
  aside?: ReactElement;
  /** Above the list everywhere. */
  header?: ReactElement;
  empty?: ReactElement;
};

type Cell<Item> = { group: ListGroup<Item>; item: Item; first: boolean; last: boolean };

/** A virtualised list of labelled cards of rows. It fills a screen that has `scroll={false}`. */
export function GroupedList<Item>({
  groups,
  keyOf,
  renderRow,
  aside,
  header,
  empty,
}: Props<Item>): ReactElement {
  const { isTablet, frame } = useViewport();
  const { bottom } = useSafeAreaInsets();
  // Rows beyond the edge of the screen are drawn after the first paint.
  const drawDistance = useDeferredValue(250, 0);
  const cells = groups.flatMap((group) =>
    group.items.map((item, index): Cell<Item> => ({
      group,
      item,
      first: index === 0,
      last: index === group.items.length - 1,
    })),
  );

  const renderCell = ({ item: { group, item, first, last } }: { item: Cell<Item> }): ReactElement => (
    <View className={clsx("gap-3", last && "pb-6")}>
      {first && group.label ? <Section label={group.label} note={group.note} action={group.action} /> : null}
      <View
        className={clsx(
          "overflow-hidden border-x border-t border-line bg-card",
          first && "rounded-t-card",
          last && "rounded-b-card border-b",
        )}
      >
        {renderRow(item)}
      </View>
    </View>
  );

  return (
    <View className="flex-1 flex-row justify-center gap-6" style={frame}>
      {isTablet && aside && (
        <ScrollView
          className="flex-1"
          contentContainerClassName="pb-6 pt-2"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          {aside}
        </ScrollView>
      )}
      <View className="max-w-[680px] flex-1">
        <FlashList
          data={cells}
          drawDistance={drawDistance}
          renderItem={renderCell}
          keyExtractor={({ group, item }) => `${group.key}/${keyOf(item)}`}
          ListHeaderComponent={
            <View className="pt-2">
              {!isTablet && aside && <View className="pb-5">{aside}</View>}
              {header && <View className="pb-5">{header}</View>}
            </View>
          }
          ListEmptyComponent={empty}
          contentContainerStyle={{ paddingBottom: bottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        />
      </View>
    </View>
  );
}
