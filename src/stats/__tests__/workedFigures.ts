const sets = (result, ...scores) => ({ result, sets: scores.map(([our, their]) => ({ our, their })) });

/** Each stat has its value in each game. The comment beside a figure is its arithmetic, done apart from the app. */
export const WORKED_FIGURES = [
  {
    careers: ["ice-hockey/skater", "roller-hockey/skater", "lacrosse/field"],
    stats: { goals: [3, 0, 1], assists: [1, 2, 0], shots: [7, 4, null] },
    figures: {
      points: "7",
      hatTricks: "1",
      pointsPerGame: "2.33", // 7 / 3
      shootingPct: "27.3%", // 3 / 11
    },
  },
  {
    careers: ["lacrosse/field"],
    stats: { faceOffsWon: [7, 4], faceOffsTaken: [10, 9] },
    figures: { faceOffPct: "57.9%" }, // 11 / 19
  },
  {
    careers: [
      "ice-hockey/goalie",
      "roller-hockey/goalie",
      "lacrosse/goalie",
      "field-hockey/keeper",
      "soccer/keeper",
    ],
    regulation: 60,
    stats: { goalsAgainst: [3, 0, 4], saves: [31, 22, null], minutesInGoal: [2700, 3600, null] },
    figures: {
      shotsAgainst: "56",
      shutouts: "1",
      savePct: ".946", // 53 / 56
      gaa: "1.71", // 3 × 60 / 105
      goalsAgainstPerGame: "2.33", // 7 / 3
    },
  },
  {
    careers: ["soccer/outfield", "field-hockey/outfield"],
    stats: { goals: [2, 0, 0], assists: [0, 1, 1], shots: [5, 2, 4], shotsOnTarget: [3, 1, null] },
    figures: {
      points: "4",
      goalsPerGame: "0.67", // 2 / 3
      shootingPct: "18.2%", // 2 / 11
      shotAccuracy: "57.1%", // 4 / 7
    },
  },
  {
    careers: ["basketball/player"],
    stats: {
      points: [21, 8],
      rebounds: [11, 4],
      assists: [3, 10],
      fieldGoals: [8, 3],
      fieldGoalAttempts: [15, 11],
      threes: [2, 1],
      threeAttempts: [5, 3],
      freeThrows: [3, 1],
      freeThrowAttempts: [4, 2],
    },
    figures: {
      doubleDoubles: "1",
      pointsPerGame: "14.5",
      reboundsPerGame: "7.5",
      assistsPerGame: "6.5",
      fieldGoalPct: "42.3%", // 11 / 26
      threePct: "37.5%", // 3 / 8
      freeThrowPct: "66.7%", // 4 / 6
      effectivePct: "48.1%", // 12.5 / 26
      trueShootingPct: "50.6%", // 29 / 57.28
    },
  },
  {
    careers: ["baseball/batter", "softball/batter"],
    stats: {
      atBats: [4, 5, 0, 3],
      hits: [2, 2, 0, 1],
      doubles: [1, 0, 0, null],
      triples: [0, 1, 0, null],
      homeRuns: [1, 0, 0, 0],
      walks: [0, 0, 2, null],
      hitByPitch: [0, 1, 0, null],
      sacrificeFlies: [1, 0, 0, null],
    },
    figures: {
      avg: ".417", // 5 / 12
      obp: ".538", // (4 + 2 + 1) / (9 + 2 + 1 + 1)
      slg: "1.111", // (4 + 1 + 2 + 3) / 9
      ops: "1.650", // 7 / 13 + 10 / 9, which is not the sum of the two rounded figures
    },
  },
  {
    careers: ["baseball/pitcher", "softball/pitcher"],
    regulation: 7,
    stats: {
      outs: [17, 20],
      runsAllowed: [4, 2],
      earnedRuns: [3, 1],
      strikeoutsThrown: [6, 5],
      walksAllowed: [2, 1],
      hitsAllowed: [7, 4],
    },
    figures: {
      outs: "12.1",
      era: "2.27", // 4 × 7 / (37 / 3)
      runAverage: "3.41", // 6 × 7 / (37 / 3)
      whip: "1.14", // 14 / (37 / 3)
      strikeoutRate: "6.24", // 11 × 7 / (37 / 3)
      strikeoutsPerWalk: "3.67", // 11 / 3
    },
  },
  {
    careers: ["football/passer"],
    stats: {
      completions: [12, 9],
      passAttempts: [20, 17],
      passingYards: [150, 88],
      touchdownPasses: [2, 1],
      rushingTouchdowns: [1, 0],
    },
    figures: {
      rushingPoints: "6",
      completionPct: "56.8%", // 21 / 37
      yardsPerAttempt: "6.4", // 238 / 37
    },
  },
  {
    careers: ["football/receiver"],
    stats: {
      touchdowns: [2, 0],
      conversionPoints: [2, 0],
      carries: [9, 4],
      rushingYards: [51, -3],
      catches: [3, 4],
      receivingYards: [40, 35],
    },
    figures: {
      points: "14",
      yardsPerCarry: "3.7", // 48 / 13
      yardsPerCatch: "10.7", // 75 / 7
    },
  },
  {
    careers: ["football/defense"],
    stats: { defensiveTouchdowns: [1, 0], safeties: [0, 1] },
    figures: { defensivePoints: "8" },
  },
  {
    careers: ["football/kicker"],
    stats: {
      fieldGoals: [2, 1],
      fieldGoalAttempts: [3, 4],
      extraPoints: [3, 2],
      extraPointAttempts: [3, 3],
      longestKick: [41, 28],
    },
    figures: {
      kickingPoints: "14",
      longestKick: "41",
      fieldGoalPct: "42.9%", // 3 / 7
      extraPointPct: "83.3%", // 5 / 6
    },
  },
  {
    careers: ["flag-football/player"],
    stats: {
      touchdowns: [1, 2],
      touchdownPasses: [3, 0],
      conversionPoints: [1, 2],
      completions: [10, 1],
      passAttempts: [14, 4],
    },
    figures: { points: "21", completionPct: "61.1%" }, // 11 / 18
  },
  {
    careers: ["volleyball/hitter", "volleyball/setter", "volleyball/libero"],
    logs: [sets("W", [25, 20], [22, 25], [15, 9]), sets("L", [18, 25], [23, 25])],
    stats: {
      kills: [4, 1],
      attackErrors: [3, 4],
      attackAttempts: [12, 9],
      aces: [2, 1],
      blocks: [1, 0],
      sharedBlocks: [3, 0],
      assists: [5, 2],
      digs: [8, 6],
    },
    figures: {
      points: "10.5", // 5 + 3 + 1 + 3 / 2
      hittingPct: "-.095", // (5 − 7) / 21
      killsPerSet: "1.00",
      acesPerSet: "0.60",
      blocksPerSet: "0.20",
      assistsPerSet: "1.40",
      digsPerSet: "2.80",
      setWinPct: "40.0%",
      deciderWinPct: "100.0%",
    },
  },
  {
    careers: ["rugby/forward", "rugby/back", "rugby/kicker"],
    stats: {
      tries: [1, 0],
      conversions: [3, 1],
      penaltyGoals: [0, 2],
      dropGoals: [1, 0],
      kicksAttempted: [4, 5],
      tackles: [9, 6],
      missedTackles: [1, 3],
    },
    figures: {
      points: "22", // 5 + 8 + 6 + 3
      kickPct: "66.7%", // 6 / 9
      tacklePct: "78.9%", // 15 / 19
    },
  },
  {
    careers: ["ultimate/cutter", "ultimate/handler"],
    stats: { goals: [3, 1], assists: [1, 2], blocks: [2, 0], turnovers: [1, 4] },
    figures: { plusMinus: "+4", pointsPerGame: "3.50" },
  },
  {
    careers: ["tennis/singles", "tennis/doubles"],
    logs: [
      sets("W", [6, 4], [3, 6], [10, 8]),
      sets("L", [6, 0], [5, 7], [2, 6]),
      sets("T", [7, 6], [1, 6]),
      sets("W", [6, 2], [6, 3]),
    ],
    stats: { breakPointsWon: [2, 3, null, null], breakPointChances: [5, 9, 4, null] },
    figures: {
      winPct: "62.5%", // 2.5 / 4
      setWinPct: "60.0%", // 6 / 10
      deciderWinPct: "50.0%",
      gameWinPct: "51.8%", // (10 + 13 + 8 + 12) / (20 + 26 + 20 + 17)
      breakPointPct: "35.7%", // 5 / 14
    },
  },
  {
    careers: ["pickleball/singles", "pickleball/doubles"],
    logs: [sets("W", [11, 7], [8, 11], [11, 9]), sets("W", [11, 0], [11, 6]), sets("L", [9, 11], [4, 11])],
    stats: {},
    figures: {
      pickles: "1",
      winPct: "66.7%",
      setWinPct: "57.1%", // 4 / 7
      deciderWinPct: "100.0%",
      pointDifference: "1.4", // (3 + 16 − 9) / 7
    },
  },
].flatMap(({ careers, ...rest }) => careers.map((career) => ({ career, ...rest })));
