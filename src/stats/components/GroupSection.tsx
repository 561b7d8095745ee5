import { type ReactElement, useState } from "react";

import { Crest, TextBox } from "@/components/ui";
import { dotted, nameKey, plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { DASH } from "@/sports";

import { type Group, groupGames } from "../groups";
import { useOpenGames } from "../hooks";
import { winLossNote, winLossOf, winLossText, winRateText } from "../results";
import type { Scope } from "../scope";
import { selectionOf } from "../selection";
import { FigureRow } from "./FigureRow";
import { RowsSection } from "./RowsSection";

const KINDS = {
  opponent: { label: "Opponents", before: "vs" },
  partner: { label: "Partners", before: "With" },
  venue: { label: "Venues", before: "At" },
};

/** A longer list gets a search box. */
const EASILY_SCANNED = 12;

type Props = { scope: Scope; by: keyof typeof KINDS; whenEmpty?: string };

/** The record against each opponent, with each partner or at each venue, the most played first. */
export function GroupSection({ scope, by, whenEmpty }: Props): ReactElement {
  const openGames = useOpenGames();
  const [search, setSearch] = useState("");
  const { label, before } = KINDS[by];
  const groups = [...groupGames(useTables(), scope.games, by)].sort(
    (a, b) => b.games.length - a.games.length,
  );
  const isLong = groups.length > EASILY_SCANNED;
  const wanted = isLong ? nameKey(search) : "";

  function renderRow({ key, name, games }: Group): ReactElement {
    const winLoss = winLossOf(games);
    const note = winLossNote(winLoss);
    return (
      <FigureRow
        key={key}
        icon="location-outline"
        leading={
          by === "venue" ? undefined : (
            <Crest name={name} color={by === "partner" ? games.at(-1)?.team.color : undefined} />
          )
        }
        title={name}
        detail={dotted(plural(games.length, "game"), winRateText(games)) + (note && `\n${note}`)}
        figure={winLossText(winLoss) ?? DASH}
        onPress={() => openGames({ ...selectionOf(scope, `${before} ${name}`), by, groupKey: key })}
      />
    );
  }

  return (
    <RowsSection
      label={label}
      note="Won-lost-tied"
      items={wanted ? groups.filter(({ name }) => nameKey(name).includes(wanted)) : groups}
      renderRow={renderRow}
      whenEmpty={wanted ? "None by that name." : whenEmpty}
    >
      {isLong && (
        <TextBox label={`Search ${by}s`} placeholder={`Search ${by}s`} value={search} onChange={setSearch} />
      )}
    </RowsSection>
  );
}
