import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Notice, Pill } from "@/components/ui";
import { groupBy } from "@/lib/lists";

import { type ReviewRow, sectionOf } from "../rows";
import { Remark } from "./Remark";

type Props = {
  rows: readonly ReviewRow[];
  notices: readonly string[];
  headline: ReactNode;
  children: ReactNode;
};

const TINTS = { added: "win", changed: "gold", moved: "brand", removed: "loss" } as const;

/** A game that seems to have moved counts once. */
function countedAs(row: ReviewRow): string | null {
  if (row.move && row.move.same !== false) return row.kind === "removed" ? null : "moved";
  return sectionOf(row);
}

/** What the import comes to, above whatever it asks of the player. */
export function Overview({ rows, notices, headline, children }: Props): ReactElement {
  const counted = groupBy(rows, countedAs);
  const toCheck = rows.filter(({ kind, doubts }) => kind !== "unchanged" && doubts.length > 0).length;
  const counts = Object.entries(TINTS).filter(([what]) => counted.has(what));
  return (
    <View className="gap-3">
      {headline}
      {counts.length === 0 && counted.has("unchanged") ? (
        <Notice
          tint="win"
          icon="checkmark-circle"
          title="You're up to date"
          message="Every game here is already on your schedule."
        />
      ) : (
        counts.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {counts.map(([what, tint]) => (
              <Pill key={what} tint={tint} label={`${counted.get(what)?.length} ${what}`} />
            ))}
            {toCheck > 0 && <Pill outlined tint="gold" icon="alert-circle" label={`${toCheck} to check`} />}
          </View>
        )
      )}
      {notices.map((notice) => (
        <Remark key={notice} icon="information-circle-outline" text={notice} />
      ))}
      {children}
    </View>
  );
}
