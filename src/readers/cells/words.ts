/** The words that schedules share, in any league. */

const anyOf = (words: string): string =>
  `(?:${words
    .trim()
    .split(/\s*,\s+/)
    .join("|")})`;
const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`, "i");
const matcher = (pattern: RegExp) => (text: string) => pattern.test(text);

/** Lower case without accents, and with anything but letters and digits as single spaces. */
export const plain = (text: string): string =>
  /^[ -~]*$/.test(text)
    ? text
        .toLowerCase()
        .replace(/['`]/g, "")
        .replace(/[^a-z\d]+/g, " ")
        .trim()
    : text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\p{M}'‘’ʼ`]/gu, "")
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim();

export const VERSUS = anyOf(String.raw`vs\.?, v\.?, v/s, versus, contre, gegen, contra, against`);
export const isConnector = matcher(whole(`-? ?(?:${VERSUS}|@|at) ?-?`));

const PLACE =
  anyOf(`fields?, rinks?, arenas?, aréna, courts?, diamonds?, parks?, parc, gym, gymnasium, gymnase, pitch,
  stadium, stade, stadion, cent(?:er|re), complex, [a-z]*plex, [a-z]*dome, turf, grass, grounds?, sheet, pad, school,
  oval, pool, lanes?, hall, [a-z]*halle, [a-z]*platz, terrain, cancha, campo, pavilion, fieldhouse, sportsfields?,
  ballpark, playground, coliseum, forum, gardens, fld, crt, ct`);
const PLACE_NUMBER = String.raw`(?: ?#? ?\d{1,2}[a-z]?| [a-z]| north| south| east| west)`;

/** "Field 3", "Rink B". */
export const NUMBERED_PLACE = new RegExp(
  String.raw`\b(?:field|rink|court|diamond|pitch|gym|sheet|pad|lanes?|terrain|cancha|platz|fld|crt)${PLACE_NUMBER}$`,
  "i",
);
export const isNumberedPlace = (text: string): boolean => NUMBERED_PLACE.exec(text)?.index === 0;
/** A word for a place ends its name, which tells "Memorial Rink" from "Rink Rats". */
export const looksLikePlace = matcher(
  new RegExp(
    String.raw`\b${PLACE}${PLACE_NUMBER}?(?:$| ?[(,]| [-–—] )|^(?:aréna|arena|parc|stade|estadio|gymnase|centre|stadion|[a-z]*platz|[a-z]*halle) `,
    "i",
  ),
);

const STAGE =
  anyOf(`games?, gm, match, matchday, week, wk, round, rd, day, fixture, session, semaine, spieltag, jornada,
  regular, season, pre-?season, league, play-?offs?, semi-?finals?, semis?, quarter-?finals?, quarter, finals?,
  championship, consolation, exhibition, friendly, scrimmage, double-?header, dh, make-?up, next, upcoming`);
const SPORT =
  anyOf(`(?:ice |ball |field )?hockey, soccer, football, futsal, softball, baseball, basketball, volleyball,
  kickball, dodgeball, lacrosse, ultimate, pickleball, tennis, rugby, cricket, netball, curling`);
const GROUP = anyOf(`div(?:ision)?\\.?, pool, group, tier, flight, conference, league, level, bracket`);
const FURNITURE =
  anyOf(`home, away, visitors?, guest, neutral, [han], yes, no, true, false, n/a, ft, f/(?:ot|so), ot, so,
  played, completed?, scheduled, confirmed, full time, (?:start |game )?(?:date|time), when, kick-?off, opponent,
  results?, scores?, (?:view |game |match )?(?:details?|info|preview|recap|report|summary|sheet|cent(?:er|re)), box ?score,
  (?:view )?map, (?:get )?directions, tickets, watch, rsvp, going, not going, maybe, more, view, edit, share, stats,
  match-?up, schedule, standings, roster, add to calendar, today, tomorrow, tonight, \\d+ (?:inn?(?:ing)?s?|ings|mins?|minutes)`);

/** Says something about a game, or is part of the page, and names no one: "Week 3", "Home", "Box score". */
export const isLabel = matcher(
  whole(
    String.raw`(?:(?:${STAGE}|${SPORT}|${FURNITURE}|\d(?:st|nd|rd|th))(?: ?#? ?\d{1,4}(?: of \d+)?)?(?:[ :/-]{1,3}|$)){1,4}(?:\(.*\))?|(?:[\w'’+/-]+ ){0,3}${GROUP}(?: \w{1,3})?|[ecmp][sd]?t`,
  ),
);
/** "Adult D3", "Sunday Co-Ed Rec". */
export const isCategory = matcher(
  whole(
    String.raw`(?:(?:adult|(?:wo)?men['’]?s|ladies|co-?ed|mixed|rec|open|senior|masters|intermediate|competitive|\w+day|${SPORT}|[a-z]\d{1,2}|\d\d\+)(?: |$)){1,5}`,
  ),
);
export const namesAGame = matcher(/\b(?:game|match|play-?offs?|(?:semi|quarter)?-?finals?|championship)\b/i);

/** "Playoffs" or "Game 3", where a team would stand. */
export const isStage = (text: string): boolean => namesAGame(text) && isLabel(text);

const EVENT =
  anyOf(`practices?, training, try-?outs?, meeting, party, banquet, clinic, work-?out, pictures?, photos?,
  fundraiser, registration, deadline, bbq, dinner, holiday, birthday, weekend, break,
  open (?:skate|gym|play), pick-?up, drop-?in, (?:rain|snow|make-?up) (?:date|day)s?, entra[iî]nement, pratique`);
/** "Team practice", but not "Party Animals". */
export const isOtherEvent = matcher(
  new RegExp(
    String.raw`\b${EVENT}(?: (?:day|night|session|only|due|#?\d+))?(?:$| ?[-–—:(@,!]| at | with )`,
    "i",
  ),
);
export const isBye = matcher(
  /^\W*(?:bye|off|idle|spielfrei|congé)(?: week)?\s*(?:$|[-–:(*)])|\bbye(?: week)?\W*$|\bno (?:games?|match(?:es)?|play)\b/i,
);

export const isUndecided = matcher(
  whole(String.raw`t\.?b\.?[dac]\.?|to be (?:determined|announced|confirmed|decided)|\?+`),
);
/** A place in a bracket rather than a team. */
export const isPlaceholder = (text: string): boolean =>
  isUndecided(text) ||
  /^(?:(?:winner|loser)(?: of\b| game\b| gm\b| semi|.*\d|$)|(?:#?\d+(?:st|nd|rd|th)?|highest|lowest) (?:seed|place)\b|seed #?\d|\d+(?:st|nd|rd|th)$)/i.test(
    text,
  );

export const CANCELLED = anyOf(`cancell?ed, rained out, rain-? ?out, annulée?, abgesagt, cancelado`);
export const POSTPONED = anyOf(
  `postponed, ppd, suspended, to be rescheduled, rescheduled, reportée?, verlegt, aplazado`,
);

/** The words before a date or time that is not when a game starts. */
export const leadsToAnotherMoment = matcher(
  /\b(?:updated?|printed|generated|revised|published|posted|created|modified|as of|deadline|due|by|was|originally|(?:moved|rescheduled|postponed|changed|make-?up)(?: from| to| of| for| until)|arriv(?:e|al)(?: time)?|warm-?ups?|check-?in|meet|doors|ends?)(?: on| at| by)?[\s:@(-]*$/i,
);
export const followsAnotherTime = matcher(
  /^ ?\(?(?:arriv|warm-?up|check-?in|meet)\w*\)?(?![\s:@-]*(?:at |by )?\d.{0,8}$)/i,
);
export const isUncertain = matcher(
  /\b(?:(?:moved|rescheduled) (?:to|for) (?:\w+day|\D{0,12}\d+)|if (?:necessary|needed|required)|tentative|provisional)\b/i,
);
export const isMakeUp = matcher(/\b(?:make[- ]?up|replay|from|if|unless)\b/i);
export const isSmallPrint = matcher(
  /©|\(c\)|\b(?:copyright|since|est|established|founded|updated|printed|revised|champions)\b/i,
);
export const isTotal = matcher(
  /^(?:(?:\d{4}|season|career|grand|sub) ?)?(?:totals?|averages?|avg|career|sum)\b:?$/i,
);
