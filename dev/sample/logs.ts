import { endOf } from "@/games";
import { DAY } from "@/lib/time";
import { type LogInput, putLog } from "@/logs";
import type { Draft, Game, GameLog } from "@/records";
import { setsWonAndLost } from "@/sports";

import type { Random } from "./random";
import type { SampleTeam } from "./teams";

type Played = Omit<LogInput, "id">;

function successes(random: Random, tries: number, probability: number): number {
  let count = 0;
  for (let attempt = 0; attempt < tries; attempt++) if (random.chance(probability)) count++;
  return count;
}

function hockeyScore(random: Random): Played & { ourScore: number; theirScore: number } {
  const [ourScore, theirScore] = [successes(random, 12, 0.32), successes(random, 12, 0.24)];
  if (ourScore !== theirScore || random.chance(0.5)) return { ourScore, theirScore };
  const won = Number(random.chance(0.5));
  const decidedIn = random.pick(["overtime", "shootout"] as const);
  return { ourScore: ourScore + won, theirScore: theirScore + 1 - won, decidedIn };
}

function skater(random: Random): Played {
  const score = hockeyScore(random);
  const goals = successes(random, score.ourScore, 0.24);
  const stats = {
    goals,
    assists: random.chance(0.85) ? successes(random, score.ourScore - goals, 0.3) : null,
    penaltyMinutes: random.chance(0.8) ? 2 * successes(random, 2, 0.15) : null,
    shots: random.chance(0.45) ? goals + random.int(1, 4) : null,
  };
  return { ...score, stats };
}

function goalie(random: Random): Played {
  const score = hockeyScore(random);
  const { ourScore, theirScore, decidedIn } = score;
  const stats = {
    goalsAgainst: decidedIn === "shootout" ? Math.min(ourScore, theirScore) : theirScore,
    saves: random.chance(0.85) ? random.int(18, 38) : null,
    minutesInGoal: random.chance(0.9) ? (decidedIn ? 65 : 60) * 60 : null,
  };
  return { ...score, stats };
}

function batter(random: Random): Played {
  const [ourScore, theirScore] = [random.int(5, 17), random.int(3, 15)];
  const atBats = random.int(3, 5);
  const hits = successes(random, atBats, 0.48);
  const homeRuns = successes(random, hits, 0.08);
  const runs = homeRuns + successes(random, hits - homeRuns, 0.5);
  const batting = {
    atBats,
    hits,
    runs,
    homeRuns,
    rbi: Math.min(ourScore, homeRuns + successes(random, hits * 2, 0.3)),
    ...(random.chance(0.7) && {
      doubles: successes(random, hits - homeRuns, 0.25),
      triples: 0,
      walks: successes(random, 2, 0.15),
      hitByPitch: 0,
      sacrificeFlies: successes(random, 1, 0.1),
    }),
  };
  if (random.chance(0.8)) return { ourScore, theirScore, stats: batting };
  const outs = random.int(6, 21);
  const pitching = {
    outs,
    runsAllowed: Math.round((theirScore * outs) / 21),
    strikeoutsThrown: successes(random, outs, 0.14),
    walksAllowed: successes(random, outs, 0.1),
  };
  return { ourScore, theirScore, roles: ["batter", "pitcher"], stats: { ...batting, ...pitching } };
}

function doubles(random: Random): Played {
  const sets: GameLog["sets"] = [];
  while (Math.max(...Object.values(setsWonAndLost(sets))) < 2) {
    const loser = random.chance(0.03) ? 0 : random.int(3, 11);
    const winner = Math.max(11, loser + 2);
    sets.push(random.chance(0.58) ? { our: winner, their: loser } : { our: loser, their: winner });
  }
  const stats = random.chance(0.5) ? { aces: random.int(0, 4), kitchenFaults: random.int(0, 2) } : undefined;
  return { sets, stats, partner: random.pick(["Priya", "Priya", "Priya", "Marcus", "Jo"]) };
}

const ROLES: Record<string, { play: (random: Random) => Played; moments: string[] }> = {
  skater: {
    play: skater,
    moments: [
      "Broke my stick on a slap shot and finished the shift with Dana's",
      "Only eight skaters and we never stopped moving",
      "Blocked one with my ankle at the buzzer",
      "First night in the new jerseys",
      "The toe drag worked for once",
      "Killed off a full two minutes of five on three",
      "Rang one off both posts. Still hearing it",
    ],
  },
  goalie: {
    play: goalie,
    moments: [
      "Glove save on a breakaway in the last minute",
      "First game in the new pads",
      "Lost my stick and stopped the rebound anyway",
      "Took one off the mask and kept it out",
      "Stacked the pads and it worked",
    ],
  },
  batter: {
    play: batter,
    moments: [
      "Diving catch in left to end the fifth",
      "Turned our first double play of the year",
      "Threw a runner out at home from the fence",
      "A dog ran off with the ball in the third",
      "Rain delay, spent in the dugout with a bag of seeds",
      "The kids came to watch",
      "Sunset, then tacos with the whole team",
    ],
  },
  doubles: {
    play: doubles,
    moments: [
      "Around the post, at last",
      "A rally of forty dinks",
      "Wind so strong that a lob came back to us",
      "New paddle, same backhand",
      "Played the last points under the lights",
      "Chased down a net cord that had no business coming back",
      "The third-shot drop finally showed up",
    ],
  },
};

/** Logs a played game of a sample team. Now and then the player noted the score and nothing else. */
export function putSampleLog(draft: Draft, game: Game, team: SampleTeam, random: Random): void {
  const role = ROLES[team.role ?? ""];
  if (!role) throw new Error(`No sample logs are written for the role of ${team.name}.`);
  const { stats, ...played } = role.play(random);
  const loggedAt = endOf(game);
  putLog(draft, { ...played, stats: random.chance(0.95) ? stats : {}, id: game.id, loggedAt });
  if (random.chance(0.14)) {
    const text = role.moments[Math.floor(game.startAt / (7 * DAY)) % role.moments.length];
    draft.put("highlight", { id: `${game.id}-moment`, gameId: game.id, text, createdAt: loggedAt });
  }
}
