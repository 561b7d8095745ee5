import { type ReactElement, useState } from "react";

import { Button, DetailPage, EmptyState, GroupedList, Row } from "@/components/ui";
import { dotted, plural } from "@/lib/text";
import { useTables } from "@/records/hooks";

import { customSports, enteredStats } from "../catalogue";
import { SportEditor } from "./SportEditor";

export function CustomSportsScreen(): ReactElement {
  const tables = useTables();
  const [editing, setEditing] = useState<{ sportId?: string } | null>(null);
  return (
    <DetailPage
      title="Custom sports"
      scroll={false}
      footer={<Button icon="add" label="Add sport" onPress={() => setEditing({})} />}
    >
      <GroupedList
        groups={[{ key: "custom", items: customSports(tables) }]}
        keyOf={({ id }) => id}
        renderRow={(sport) => (
          <Row
            icon="trophy-outline"
            title={sport.name}
            detail={dotted(
              plural(enteredStats(sport).length, "stat"),
              sport.setNoun && "Sets",
              sport.hasDoubles && "Doubles",
            )}
            onPress={() => setEditing({ sportId: sport.id })}
          />
        )}
        empty={
          <EmptyState
            icon="trophy-outline"
            title="Play something else?"
            message="Add dodgeball, curling or anything with a score. Choose its stats, and it gets records, streaks and milestones like any other sport."
          />
        }
      />
      {editing && (
        <SportEditor sport={tables.sport.get(editing.sportId ?? "")} onClose={() => setEditing(null)} />
      )}
    </DetailPage>
  );
}
