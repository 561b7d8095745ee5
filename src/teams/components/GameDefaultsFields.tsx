import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Bound, CountField, FieldPair } from "@/components/ui";
import { useTables } from "@/records/hooks";
import { sportById } from "@/sports";
import { TrackedStatsField } from "@/sports/components";
import { VenueField } from "@/venues/components";

import type { TeamFieldsProps } from "../hooks";

export function GameDefaultsFields({ control }: TeamFieldsProps): ReactElement {
  const sport = sportById(useTables(), useWatch({ control, name: "team.sportId" }));
  const { regulation } = sport;
  return (
    <>
      <Bound control={control} name="team.defaultVenueId">
        {(field) => <VenueField {...field} label="Usual venue" />}
      </Bound>
      <FieldPair>
        <Bound control={control} name="team.gameLengthMin">
          {(field) => <CountField {...field} label="Game length" hint="Minutes from start to finish" />}
        </Bound>
        {regulation && (
          <Bound control={control} name="team.regulation">
            {(field) => (
              <CountField
                {...field}
                label={`Regulation ${regulation.unit}`}
                placeholder={String(regulation.length)}
                hint="A full game, for your rates"
              />
            )}
          </Bound>
        )}
      </FieldPair>
      <Bound control={control} name="team.untrackedStats">
        {(field) => <TrackedStatsField {...field} sport={sport} />}
      </Bound>
    </>
  );
}
