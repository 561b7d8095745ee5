import { changeGame, deleteGame, saveGame, setAvailability } from "@/games";
import { DAY, HOUR, instantOf, MINUTE, plusDays, wallTimeAt } from "@/lib/time";
import type { Core, Game } from "@/records";
import { deleteTeam, saveTeam } from "@/teams";
import { deleteVenue, saveVenue } from "@/venues";

import type { Random } from "../../../dev/sample/random";

const OPPONENTS = ["Otters", "Hawks", "Salt & Pepper", "<b>Bold</b>", "Névé", "TBD"];
const TEAMS = ["owls", "dinks", "rovers"];
const VENUES = ["north", "south", "east"];

/** Picks from `[weight, item]` pairs. */
export const weighted = <Item>(random: Random, pairs: [number, Item][]) =>
  random.pick(pairs.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));

/** The things that a player does in the app, each through the command that a screen would call. */
export function editsFor(random: Random) {
  let made = 0;

  const soon = ({ clock }: Core) =>
    (Math.floor(clock.now() / (15 * MINUTE)) + random.int(-8, random.pick([16, 200, 3000]))) * 15 * MINUTE;

  /** Mostly one of the next few, where a mistake shows soonest. */
  function someGame({ records, clock }: Core): Game | undefined {
    const games = [...records.store.getState().game.values()]
      .filter(({ startAt }) => startAt > clock.now() - 6 * HOUR)
      .sort((a, b) => a.startAt - b.startAt);
    return random.pick(random.chance(0.7) ? games.slice(0, 3) : games);
  }

  function putTeam(core: Core, id: string, changes = {}) {
    const fresh = { id, name: `Team ${++made}s`, sportId: "soccer", color: "#123456", createdAt: 0 };
    return saveTeam(core, {
      team: { ...fresh, ...core.records.store.getState().team.get(id), ...changes },
      season: { id: `${id}-season`, teamId: id, name: "All year", startDate: "2027-01-01" },
    });
  }

  async function newGame(core: Core) {
    const teamId = random.pick(TEAMS);
    const { zone } = core.clock.region();
    await putTeam(core, teamId, { archived: false });
    return {
      ...{ teamId, zone, opponent: random.pick(OPPONENTS), venueId: random.pick(VENUES) },
      durationMin: random.pick([30, 60, 90]),
    };
  }

  async function addOne(core: Core) {
    const game = await newGame(core);
    return saveGame(core, { ...game, ...wallTimeAt(soon(core), game.zone), id: `game-${++made}` });
  }

  /** Some fall late on Saturdays, so that a nudge is due in the hour that repeats when the clocks go back. */
  async function addSeason(core: Core) {
    const game = await newGame(core);
    const { day, time } = wallTimeAt(soon(core), game.zone);
    const saturday = plusDays(day, 6 - new Date(day).getUTCDay());
    const [first, times] = random.pick([
      [day, [time]],
      [day, [time]],
      [day, [18 * 60, 19 * 60 + 30]],
      [saturday, [23 * 60 + 45]],
    ]);
    const lateNight = first === saturday && { durationMin: 120 };
    const weeks = random.pick([4, 8, 20, 52]);
    return core.records.commit((draft) => {
      for (let week = 0; week < weeks; week++) {
        for (const start of times) {
          const startAt = instantOf(plusDays(first, 7 * week), start, game.zone);
          draft.put("game", { ...game, ...lateNight, startAt, id: `game-${++made}` });
        }
      }
    });
  }

  const onGame = (edit) => (core: Core) => {
    const game = someGame(core);
    return game ? edit(core, game) : addSeason(core);
  };
  const change = (changes) => onGame((core, game) => changeGame(core, game.id, changes(game, core)));
  const setting = (name: string, values: unknown[]) => (core: Core) =>
    core.settings.change({ [name]: random.pick(values) });

  const edits = [
    [6, addOne],
    [2, addSeason],
    [5, change((_, core) => ({ startAt: soon(core) }))],
    [
      4,
      change(({ startAt }) => ({ startAt: startAt + random.pick([-HOUR, 15 * MINUTE, 7 * DAY, 60 * DAY]) })),
    ],
    [2, change(() => ({ durationMin: random.int(1, 240) }))],
    [3, change(() => ({ opponent: random.pick(OPPONENTS) }))],
    [2, change(() => ({ venueId: random.pick([...VENUES, null]) }))],
    [4, change(({ cancelled }) => ({ cancelled: !cancelled }))],
    [8, onGame((core, { id }) => setAvailability(core, id, random.pick(["in", "out"])))],
    [2, onGame((core, { id }) => deleteGame(core, id))],
    [
      4,
      onGame(({ records }, { id }) =>
        records.commit((draft) => draft.put("log", { id, loggedAt: draft.now })),
      ),
    ],
    [3, (core) => saveVenue(core, { id: random.pick(VENUES), name: `Rink ${++made}` })],
    [1, (core) => deleteVenue(core, random.pick(VENUES))],
    [1, (core) => putTeam(core, random.pick(TEAMS), { name: `Team ${++made}s` })],
    [1, (core) => putTeam(core, random.pick(TEAMS), { archived: random.chance(0.5) })],
    [1, (core) => (random.chance(0.5) ? deleteTeam(core, random.pick(TEAMS)) : addOne(core))],
    [2, setting("reminderLeadMin", [0, 15, 60, 120, 1440, 10_080])],
    [2, setting("logNudgeMin", [0, 15, 30, 60, 720])],
    [2, setting("remindOnThisDevice", [false, ...Array(7).fill(true)])],
  ];

  return {
    addSeason,
    any: (core: Core) => weighted(random, edits)(core),
    /** Takes in a game that another device has moved, and gives the ids that sync would report. */
    async pullMove(core: Core) {
      const game = someGame(core);
      const startAt = soon(core);
      if (!game || startAt === game.startAt) return [];
      await core.records.merge(
        [{ type: "game", id: game.id, updatedAt: game.updatedAt + 1, data: { ...game, startAt } }],
        true,
      );
      return [game.id];
    },
  };
}
