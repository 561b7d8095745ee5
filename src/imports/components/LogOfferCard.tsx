import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { FoldRow, Row, Rows, SwitchRow, Text } from "@/components/ui";
import { dotted, listOf, plural } from "@/lib/text";
import type { Tables, Team } from "@/records";
import { sportById } from "@/sports";

import { missingSeasons } from "../gameLogs/seasons";
import { type Total, totalsOf } from "../gameLogs/totals";
import type { ReviewRow } from "../rows";
import { ColumnsSheet } from "./ColumnsSheet";
import type { LogOffer, ReviewActions } from "./useReview";

type Props = LogOffer & {
  tables: Tables;
  team: Team;
  ticked: readonly ReviewRow[];
  actions: ReviewActions;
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
export function LogOfferCard({
  columns,
  plan,
  taken,
  addSeasons,
  tables,
  team,
  ticked,
  actions,
}: Props): ReactElement {
  const sport = sportById(tables, team.sportId);
  const [choosing, setChoosing] = useState(false);
  const [showingAll, setShowingAll] = useState(false);
  const logs = ticked.flatMap((row) => ("log" in row && row.log) || []);
  const { totals, note } = totalsOf(sport, team, plan.roles, logs);
  const seasons = missingSeasons(tables, team.id, ticked).map(({ name }) => name);
  const used = plan.meanings.size + Number(plan.roleColumn !== undefined);
  const leftOut = columns.length - used;
  return (
    <>
      <Rows>
        <SwitchRow
          icon="stats-chart"
          title="Log the past games"
          detail="From the results and stats"
          value={taken}
          onChange={actions.takeLogs}
        />
        {taken && (
          <Row
            icon="grid-outline"
            title="Columns"
            detail={dotted(`${used} used`, leftOut > 0 && `${leftOut} left out`)}
            onPress={() => setChoosing(true)}
          />
        )}
        {seasons.length > 0 && (
          <SwitchRow
            icon="calendar-outline"
            title={`Add ${plural(seasons.length, "season")}`}
            detail={seasons.length > 3 ? `${seasons[0]} to ${seasons.at(-1)}` : listOf(seasons)}
            value={addSeasons}
            onChange={actions.takeSeasons}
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
          onPlan={actions.planLogs}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
