import { cachedPer } from "@/lib/memo";

import { type Facts, filledIn, type Line } from "../cells/facts";
import { plain } from "../cells/words";
import { countOf } from "../counting";

const SIDE =
  "home|away|visitors?|visiting|visit|vis|guests?|host|road|locale?|locaux|visiteurs?|receveurs?|domicile|exterieur|visitante|heim|gast|heimmannschaft|gastmannschaft|dark|light";
const TEAM = "teams?|club|tm|equipes?|equipo|mannschaft|squad";
const POINTS = "scores?|pts|points|goals|runs|result";

/** The first that matches a header's plain words wins. */
const ROLES = [
  ["zone", /^(time ?zone|zone|tz)$/],
  [
    "end",
    /^(game |event )?(end|ends|finish|stop|until|fin|ende)( time| at| date time| utc)?$|^(heure de|hora) fin$|^time end$/,
  ],
  ["length", /^(game )?(duration|length|duree|dauer|duracion)\b/],
  [
    "division",
    /^((home|away|visiting|visitor) )?(div|division|league|pool|group|tier|level|flight|age group|categorie|liga)( name)?$/,
  ],
  ["id", /^((game|match|event) )?(id|uid|uuid)$/],
  [
    "aside",
    /\b(refs?|referees?|reffing|umps?|umpires?|officials?|duty|work|working|scorekeepers?|scorers?|timekeepers?|byes?|off|snacks?|beer|coach|manager|captain|contact|phone|email|address|url|link|logo|id|arrival|arrive|meet|warm ?up|jerseys?|uniform|colou?rs?|arbitres?|schiedsrichter|updated|created|modified|original|end date|all day|record|abbr|abbrev)\b/,
  ],
  ["note", /^(notes?|comments?|remarks?|memo)$/],
  ["side", /^(home (or )?(away|visitor|road)|h a|ha|h v|is home|side)$/],
  ["points", new RegExp(`^(${SIDE}|team ?[12ab])( team)? (${POINTS})$|^(${POINTS}) ?(${SIDE}|[12ab])$`)],
  [
    "score",
    /^(final |ft )?(scores?|results?|rslt|res|w l( t)?|resultat|ergebnis|resultado|pointage|ft|final|outcome)$/,
  ],
  ["status", /^(game |match )?(status|state|statut|cancell?ed)$/],
  ["type", /^(event |game |activity )?(type|kind)$/],
  ["year", /^(year|yr|season|annee|saison|jahr|ano)$/],
  ["month", /^(month|mois|monat|mes)$/],
  ["date", /\b(dates?|datum|fecha|datetime)\b|^(day|when|jour|tag|dia|data|game ?day|weekday|day of week)$/],
  [
    "time",
    /^((game|match|start|starting|local|event|ice|day) )?(times?|starts?|begins?|kick ?off|ko|face ?off|tip ?off|puck drop|first pitch|heure|debut|hora|horario|zeit|uhrzeit|anstoss|beginn|scheduled)( (time|at|start|local|utc|slot|[ecmp][sd]?t|\d))?$/,
  ],
  [
    "opponent",
    /^(opponents?|opp|opposition|opposing team|against|versus|vs?|playing|adversaire|gegner|rival|oponente|contre)( team)?( name)?$/,
  ],
  [
    "team",
    new RegExp(
      `^((${TEAM}) )?(${SIDE}) ?(${TEAM})?( name)?$|^(${TEAM}|player|side) ?([12ab]|one|two)( name)?$`,
    ),
  ],
  ["ownTeam", new RegExp(`^((my|our|your) )?(${TEAM})( name)?$`)],
  [
    "venue",
    /^((game|match|event|playing|sub) )?(venues?|locations?|loc|fields?|rinks?|arena|courts?|diamonds?|facility|park|ballpark|site|gym|pitch|ground|stadium|sheet|surface|where|place|complex|lieu|endroit|terrain|ort|spielort|austragungsort|halle|lugar|cancha|campo|sede)( (name|no|number|field|rink|court|location|venue))?$/,
  ],
  [
    "matchup",
    /^(games?|match|matches|match ?ups?|fixtures?|events?|subject|title|summary|description|partido|spiel|begegnung|rencontre)( name| title)?$/,
  ],
] as const;

export type Role = (typeof ROLES)[number][0];

const STANDINGS = /^(w|l|t|gp|p|pld|pts|points|wins?|won|loss(es)?|lost|record|pct|gf|ga|gb|pos|position)$/;

const wordsOf = ({ text }: Facts): string =>
  plain(text.replace(/\(.*\)/, "").replace(/([a-z])([A-Z])/g, "$1 $2"));

export const roleOf = cachedPer((header: Facts): Role | null => {
  if (!header.text || header.text.length > 40) return null;
  const words = wordsOf(header);
  return ROLES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
});

export const saysUtc = (header: string): boolean => /(?:\b|_)utc\b/i.test(header);

const isValue = (cell: Facts): boolean => cell.date !== null || cell.times.length > 0;

/** Whether a line heads a table of games, or one of something else such as standings. */
export function tableHeadedBy(line: Line): "games" | "other" | null {
  const cells = filledIn(line);
  if (cells.length < 2 || isValue(cells[0] as Facts)) return null;
  // Times or dates can head columns, but only to the right of a "Date" or "Time".
  const firstValue = cells.findIndex(isValue);
  const roles = (firstValue < 0 ? cells : cells.slice(0, firstValue)).map(roleOf);
  const when = countOf(roles, (role) => role === "date" || role === "time");
  if (firstValue >= 0) return when > 0 && countOf(cells, isValue) > 1 ? "games" : null;

  const who =
    countOf(roles, (role) => role === "team" || role === "ownTeam") + Number(roles.includes("opponent"));
  const known = countOf(roles, Boolean);
  const isNumbered = cells.some(({ text }) => /^team ?\w$/i.test(text));
  if (
    when > 0 &&
    (known > 1 || cells.length > 2) &&
    !cells.some(({ matchup }) => matchup?.sides.length === 2 && known < 2)
  )
    return "games";
  if (who > 1 && known * 2 > cells.length && !isNumbered) return "games";
  return countOf(cells, (cell) => cell.text.length < 9 && STANDINGS.test(wordsOf(cell))) >= 2 &&
    cells.every(({ text }) => !/^\d+$/.test(text))
    ? "other"
    : null;
}
