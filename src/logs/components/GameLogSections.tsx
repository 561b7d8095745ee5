import type { ReactElement } from "react";

import { Row, Rows, Section } from "@/components/ui";
import { teamOf } from "@/games";
import { highlightsOf } from "@/highlights";
import { GameHighlights } from "@/highlights/components";
import { useMoment } from "@/lib/hooks";
import { capitalize, dotted } from "@/lib/text";
import type { Game, GameLog } from "@/records";
import { useTables } from "@/records/hooks";
import { playedOf, sportById } from "@/sports";

import { featsOf, gameRates, statLines } from "../summary";
import { SetsTable } from "./SetsTable";
import { StatLine } from "./StatLine";

function LoggedFigures({ game, log }: { game: Game; log: GameLog }): ReactElement {
  const tables = useTables();
  const team = teamOf(tables, game);
  const sport = sportById(tables, team.sportId);
  const played = playedOf(sport, team, log);
  const { sets, partner } = log;
  return (
    <>
      {(sets.length > 0 || partner !== null) && (
        <Section label={sets.length > 0 ? capitalize(`${sport.setNoun ?? "set"}s`) : "Doubles"}>
          <Rows>
            {sets.length > 0 && <SetsTable sets={sets} team={team} opponent={game.opponent} />}
            {partner !== null && <Row icon="people-outline" title={partner} detail="Your partner" />}
          </Rows>
        </Section>
      )}
      {statLines(sport, team, log).map(({ role, figures }) => (
        <Section key={role.id} label={dotted("Your stats", sport.roles.length > 1 && role.name)}>
          <StatLine figures={figures} feats={featsOf(role, played)} rates={gameRates(role, played)} />
        </Section>
      ))}
    </>
  );
}

/** What a game's screen shows of its log and its highlights. */
export function GameLogSections({ game }: { game: Game }): ReactElement {
  const tables = useTables();
  const { now } = useMoment();
  const log = tables.log.get(game.id);
  const started = now >= game.startAt && !game.cancelled;
  return (
    <>
      {log && <LoggedFigures game={game} log={log} />}
      {(log || started || highlightsOf(tables, game.id).length > 0) && <GameHighlights game={game} />}
    </>
  );
}
