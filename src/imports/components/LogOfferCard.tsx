import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { FoldRow, Row, Rows, SwitchRow, Text } from "@/components/ui";
import { dotted } from "@/lib/text";
import type { Team } from "@/records";
import { useTables } from "@/records/hooks";
import { sportById } from "@/sports";

import type { LogPlan } from "../gameLogs/columns";
import { type Total, totalsOf } from "../gameLogs/totals";
import type { ReviewRow } from "../rows";
import { ColumnsSheet } from "./ColumnsSheet";
import type { LogOffer } from "./useReview";

type Props = LogOffer & {
  team: Team;
  ticked: readonly ReviewRow[];
  onPlan: (plan: LogPlan) => void;
  onTake: (taken: boolean) => void;
};

const FIRST_TOTALS = 9;

function Totals({ totals, note }: { totals: readonly Total[]; note: string }): ReactElement {
  return (
    <View className="gap-3 p-4">
      <Text variant="label" role="heading">
        Totals of the ticked games
      </Text>
      <View className="flex-row flex-wrap gap-y-3">
        {totals.map(({ label, value, recorded }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            className="min-w-[33.3%] pr-2"
          >
            <Text variant="heading">{value}</Text>
            <Text variant="caption">{label}</Text>
            {recorded ? <Text variant="caption">{recorded} recorded</Text> : null}
          </View>
        ))}
      </View>
      {note ? <Text variant="detail">{note}</Text> : null}
    </View>
  );
}

/** Offers a sheet's results and stats as logs, and shows what they add up to before anything is saved. */
export function LogOfferCard({ columns, plan, taken, team, ticked, onPlan, onTake }: Props): ReactElement {
  const sport = sportById(useTables(), team.sportId);
  const [choosing, setChoosing] = useState(false);
  const [showingAll, setShowingAll] = useState(false);
  const logs = ticked.flatMap((row) => ("log" in row && row.log) || []);
  const { totals, note } = totalsOf(sport, team, plan.role, logs);
  const leftOut = columns.length - plan.meanings.size;
  return (
    <>
      <Rows>
        <SwitchRow
          icon="stats-chart"
          title="Log the past games"
          detail="With the results and stats listed here"
          value={taken}
          onChange={onTake}
        />
        {taken && (
          <Row
            icon="grid-outline"
            title="Columns"
            detail={dotted(`${plan.meanings.size} used`, leftOut > 0 && `${leftOut} left out`)}
            onPress={() => setChoosing(true)}
          />
        )}
        {totals.length > 0 && (
          <Totals totals={showingAll ? totals : totals.slice(0, FIRST_TOTALS)} note={note} />
        )}
        {totals.length > FIRST_TOTALS && (
          <FoldRow label="All totals" open={showingAll} onChange={setShowingAll} />
        )}
      </Rows>
      {choosing && (
        <ColumnsSheet
          sport={sport}
          columns={columns}
          plan={plan}
          onPlan={onPlan}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
