import { type ComponentProps, type ReactElement, useState } from "react";

import { FoldRow, Rows, Section, Text } from "@/components/ui";

type Props<Item> = ComponentProps<typeof Section> & {
  items: readonly Item[];
  /** Gives a row with its key. */
  renderRow: (item: Item) => ReactElement;
  /** How many show before any are asked for. */
  first?: number;
  /** Without it, a section with no items is left out. */
  whenEmpty?: string;
};

const STEP = 25;

/** A labelled card of rows that unfolds a step at a time, so that a long list never slows its screen. */
export function RowsSection<Item>(props: Props<Item>): ReactElement | null {
  const { items, renderRow, first = 8, whenEmpty, children, ...section } = props;
  const [asked, setAsked] = useState(first);
  if (items.length === 0 && !whenEmpty) return null;
  // A last item takes no more room than the row that would unfold it.
  const shown = items.length === asked + 1 ? items : items.slice(0, asked);
  const hidden = items.length - shown.length;
  return (
    <Section {...section}>
      {children}
      <Rows>
        {shown.map(renderRow)}
        {items.length === 0 && (
          <Text variant="detail" className="p-4">
            {whenEmpty}
          </Text>
        )}
        {items.length > first + 1 && (
          <FoldRow
            label={hidden > 0 ? `Show ${Math.min(hidden, STEP)} more` : "Show fewer"}
            open={hidden === 0}
            onChange={(more) => setAsked(more ? asked + STEP : first)}
          />
        )}
      </Rows>
    </Section>
  );
}
