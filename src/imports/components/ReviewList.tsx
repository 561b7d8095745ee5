import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { FoldRow, GroupedList, type ListGroup, Text } from "@/components/ui";
import { useFormats, useMoment } from "@/lib/hooks";
import { capitalize, dotted, plural } from "@/lib/text";
import type { Tables, Team } from "@/records";

import { cautionsOf } from "../cautions";
import type { Entry } from "../entries";
import type { Review } from "../review";
import { isTicked, type ReviewRow, sectionsOf, type Ticks } from "../rows";
import { spanText } from "../wording";
import { ReviewLine } from "./ReviewLine";
import type { ReviewActions } from "./useReview";

type Props = {
  tables: Tables;
  team: Team;
  review: Review;
  ticks: Ticks;
  actions: ReviewActions;
  onEdit: (entry: Entry) => void;
  aside: ReactElement;
};

type Folded = "beyond" | "unchanged";
type Fold = { kind: "fold"; key: Folded; label: string; explanation?: string };

/** A group of more rows than this can be ticked all at once. */
const FEW = 3;

export function ReviewList({ tables, team, review, ticks, actions, onEdit, aside }: Props): ReactElement {
  const formats = useFormats();
  const { now } = useMoment();
  const [opened, setOpened] = useState({ beyond: false, unchanged: false });
  const { rows, span } = review;
  const cautions = cautionsOf(tables, team, rows, now);
  const sections = sectionsOf(rows);

  function listed(key: "added" | "changed" | "removed"): ListGroup<ReviewRow> {
    const items = sections.get(key) ?? [];
    const tickable = items.filter((row) => row.tickable);
    const all = tickable.every((row) => isTicked(row, ticks));
    const action = { label: all ? "Untick all" : "Tick all", onPress: () => actions.tick(tickable, !all) };
    return { key, label: capitalize(key), items, action: tickable.length > FEW ? action : undefined };
  }

  function folded(key: Folded, name: string, explanation?: string): ListGroup<ReviewRow | Fold> {
    const items = sections.get(key) ?? [];
    const fold: Fold = { kind: "fold", key, label: dotted(name, plural(items.length, "game")), explanation };
    return { key, items: items.length === 0 ? [] : [fold, ...(opened[key] ? items : [])] };
  }

  const groups = [
    listed("added"),
    listed("changed"),
    listed("removed"),
    folded(
      "beyond",
      "Outside these dates",
      `This covers ${spanText(span, formats)}, which may be only part of the season. Your other games stay unless you tick them.`,
    ),
    folded("unchanged", "Unchanged"),
  ];

  const renderRow = (item: ReviewRow | Fold): ReactElement =>
    item.kind === "fold" ? (
      <View>
        <FoldRow
          label={item.label}
          open={opened[item.key]}
          onChange={(open) => setOpened({ ...opened, [item.key]: open })}
        />
        {item.explanation ? (
          <Text variant="detail" className="-mt-1.5 px-4 pb-3.5">
            {item.explanation}
          </Text>
        ) : null}
      </View>
    ) : (
      <ReviewLine
        row={item}
        tables={tables}
        team={team}
        caution={cautions.get(item.key)}
        ticked={isTicked(item, ticks)}
        actions={actions}
        onEdit={onEdit}
      />
    );

  return (
    <GroupedList<ReviewRow | Fold>
      groups={groups}
      keyOf={({ key }) => key}
      renderRow={renderRow}
      {...(rows.length > 0 ? { aside } : { header: aside })}
    />
  );
}
