import { WIN_RATE } from "@/sports";

import { FORFEITED, LOST, TIED, WON } from "../filters";
import { filterTerm, refusal, type Term, term } from "./terms";

const RECORD = "What's our record?";
export const BY_MONTH = "My stats by month";

export const PART_OF_A_GAME = refusal(
  "Logs hold whole games, so periods, halves, overtime alone, single innings, single plays and the order of scoring aren't recorded.",
  BY_MONTH,
);

export const OTHER_PLAYERS = refusal(
  "Laceup keeps your own stats and the score, and nothing on other players.",
  "My stats",
);

export const HOME_AND_AWAY = refusal(
  "Home and away aren't recorded. A split by venue comes closest.",
  "Our record by venue",
);

/** Words that carry a value, listed as in `PLAIN_WORDS`. */
export const MEANINGS: [meaning: Term, phrases: string][] = [
  [filterTerm(WON), "win, wins, won, winning, victory, victories, beat, beaten, beating, defeated, w, ws"],
  [filterTerm(LOST), "loss, losses, lose, loses, lost, losing, loose, defeat, defeats, l, ls"],
  [filterTerm(TIED), "tie, ties, tied, draw, draws, drew, drawn"],
  [filterTerm(FORFEITED), "forfeit, forfeits, forfeited, by forfeit|default"],
  [term("measure", WIN_RATE), "win|winning|w %|percentage|percent|pct|rate|ratio"],
  [term("extra", "overtime"), "overtime, ot, extra time|innings|inning, extras"],
  [
    term("extra", "shootout"),
    "shootout, shootouts, shoot out|outs, on penalties|pens, penalty shootout|shootouts",
  ],
  [
    term("extra", "either"),
    "ot /|or|and|+ so, ot so, past|beyond|after regulation, tied|level after regulation",
  ],
  [term("extra", "regulation"), "regulation, regulation|normal|regular time"],
  [term("unit", "goal"), "goal, goals"],
  [term("unit", "run"), "run, runs"],
  [term("unit", "point"), "point, points"],
  [
    term("teamStat", "difference"),
    "goal|run|point|score|scoring difference|differential|diff, differential, gd",
  ],
  [term("teamStat", "combined"), "combined|total score"],
  [term("teamStat", "margin"), "margin, margins, by how much|many"],
  [term("bound", "atLeast"), "at least, atleast, minimum, minimum of, no less|fewer than, > =, ≥"],
  [term("bound", "over"), "over, above, more|greater|higher|longer than, >"],
  [term("bound", "atMost"), "at most, held|limited|kept to, no|not more than, < =, ≤"],
  [term("bound", "under"), "under, below, less|fewer|lower|shorter than, sub, <"],
  [term("bound", "exactly"), "exactly, precisely, ="],
  [term("boundAfter", "atLeast"), "+, plus, or|and more|above|over|higher|up|greater|longer"],
  [term("boundAfter", "atMost"), "or|and fewer|less|under|below|lower|shorter"],
  [
    term("extreme", "most"),
    "most, highest, biggest, largest, longest, max, maximum, most often|frequently|frequent|common, heaviest, widest, busiest",
  ],
  [term("extreme", "fewest"), "fewest, least, lowest, smallest, shortest, least often"],
  [term("extreme", "best"), "best, top, greatest, finest, hottest, strongest"],
  [term("extreme", "worst"), "worst, poorest, roughest, weakest, ugliest"],
  [term("split", "opponent"), "opponent, opponents, opp, opposing team|teams"],
  [term("split", "team"), "team, teams, club, clubs"],
  [term("split", "partner"), "partner, partners, doubles partner|partners"],
  [
    term("split", "venue"),
    "venue, venues, rink, rinks, arena, arenas, court, courts, ballpark, park, gym, location, stadium",
  ],
  [term("split", "sport"), "sport, sports"],
  [term("split", "weekday"), "weekday, day|days|night of the week, day|days of week"],
  [term("span", "day"), "day, days, single day"],
  [term("span", "week"), "week, weeks"],
  [term("span", "weekend"), "weekend, weekends"],
  [term("span", "month"), "month, months, single|calendar month"],
  [term("span", "year"), "year, years, yr, calendar|single year"],
  [term("span", "season"), "season, seasons, szn, single season, campaign"],
  [term("daysAway", -1), "yesterday, yesterdays, last night|nights"],
  [term("daysAway", 0), "today, todays, tonight, tonights"],
  [term("daysAway", 1), "tomorrow, tomorrows, tomorrow night, tmrw"],
  [term("quarter", 3), "spring"],
  [term("quarter", 6), "summer"],
  [term("quarter", 9), "fall, autumn"],
  [term("quarter", 12), "winter"],
  [
    term("unknown"),
    "both games|ends|halves, the start of, the post, full|whole game|games, earliest|latest start time",
  ],
  [term("hours", [0, 12]), "morning, mornings"],
  [term("hours", [12, 17]), "afternoon, afternoons, matinee, matinees"],
  [term("hours", [0, 17]), "daytime, day game|games, during the day"],
  [term("hours", [17, 24]), "evening, evenings, at night, night game|games"],
  [term("hours", [21, 24]), "late game|games|starts, late night, late at night"],
  [
    PART_OF_A_GAME,
    `period, periods, quarter, quarters, half, halves, halftime, intermission, scoreless|shutout inning|innings,
    consecutive|straight innings|minutes, score|scored|scoring first, the first|opening run|goal|point, comeback, comebacks, from behind, walk off|offs, walkoff, tie|tied it up, 1 2 3 inning|innings, in one|1 inning, rbi single|singles|double|doubles|triple|triples|hit, leading, trailing`,
  ],
  [
    refusal("Laceup has only your own games, so it knows no standings or league tables.", RECORD),
    "place, standings, standing, table, rank, ranked, ranking, rankings, seed, league, division, conference",
  ],
  [
    refusal("The weather isn't recorded. A split by month comes closest.", BY_MONTH),
    "weather, cold, colder, hot, warm, heat, rain, rains, raining, rainy, snow, snowing, wind, windy, sunny, temperature, humid, wet",
  ],
  [HOME_AND_AWAY, "home, away, road, visiting, visitor, visitors, hosting"],
  [
    refusal(
      "Games aren't marked as playoffs or by a league's breaks. Name the dates or the season instead.",
      "Our record by season",
      BY_MONTH,
    ),
    "playoff, playoffs, postseason, post|pre|regular season, preseason, finals, championship, tournament, all star, all star break|game, world series",
  ],
  [
    OTHER_PLAYERS,
    "teammate, teammates, top|leading scorer, lefties, righties, lefty, left|right handed|handers, mvp, roster",
  ],
];

/** How players speak of a stat, by its key. Its sport has the names that also head a spreadsheet's columns. */
export const SPOKEN: Record<string, string> = {
  assists: "assisted, apple, helper, dime",
  avg: "batting average|avg",
  doubles: "doubled",
  earnedRuns: "earned, ers",
  gaa: "goals against avg",
  hitByPitch:
    "hit by a|the pitch, hit by pitches, get|got|been hit, get|got|been hit by a pitch, get|got|been hit by pitch|pitches, was i hit, was i hit by a pitch, was i hit by pitch|pitches, hbps",
  hits: "a hit, base hit, hit|hitting safely, knock",
  hitsAllowed: "a hit",
  homeRuns: "homered, homering, go|went|gone deep|yard, long ball|balls, taters, bomb, jacks, round trippers",
  homeRunsAllowed:
    "home run, homer, homered, homers, hrs, dinger, dingers, long ball|balls, bombs, taken deep",
  minutesInGoal: "ice time, time on ice, time|minutes in net|goal, playing time",
  outs: "frames",
  penaltyMinutes: "penalty, penalized, time|minutes in the box, box time",
  rbi: "drive|drove|driven|knock|knocked|batted in, runs driven|knocked in, ribeyes",
  redCards: "sendings off",
  saves: "saved, stop, stopped",
  shotsAgainst: "shot, shots on goal|net, pucks, rubber",
  shutouts: "shut outs, goose egg, donuts, blank, blanked",
  slg: "slug, slugged, slugging average",
  stolenBases: "stole, stolen, swipe, swiped, sbs, bags",
  strikeouts: "strike|striking out, strike|strikes|struck me out, whiff, whiffs, whiffed, fan, fanned, kd",
  strikeoutsThrown: "strike|struck|striking|punch|punched out, strike|punch outs, fan, fanned, kd",
  threes: "a three, 3|three pointer|pointers",
  triples: "tripled",
  walks: "walked, bbs, free passes",
  walksAllowed: "walk, walked, walking, bbs, free passes",
  yellowCards: "booked, booking",
};
