const ROWS = [
  ["Wed", "13", "9:15 PM", "Night Owls", "Otters", "Rink 2"],
  ["Wed", "20", "8:00 PM", "Hawks", "Night Owls", "Rink 1"],
  ["Wed", "27", "7:30 PM", "Night Owls", "Polar Kings", "Rink 2"],
].map(([weekday, date, time, home, away, venue]) => ({
  weekday,
  date,
  time,
  home,
  away,
  venue,
  opponent: home === "Night Owls" ? away : home,
}));

const each = (write, between = "\n") => ROWS.map(write).join(between);

/** Each holds `GAMES`. */
export const LISTS = {
  "cards with a caption under each team": [
    ["Jan 13, 2027 9:15 PM", "Night Owls", "Otters", 2],
    ["Jan 20, 2027 8:00 PM", "Hawks", "Night Owls", 1],
    ["Jan 27, 2027 7:30 PM", "Night Owls", "Polar Kings", 2],
  ]
    .map(
      ([start, home, away, rink]) =>
        `${start}\n${home}\nUptown · Home\nVS\n${away}\nHarbour · Away\n📍 Rink ${rink}`,
    )
    .join("\n"),
  "a bare opponent over each date, among as many practices": [
    "Otters\nWed, Jan 13 9:15 PM\nRink 2",
    "Hawks\nWed, Jan 20 8:00 PM\nRink 1",
    "Polar Kings\nWed, Jan 27 7:30 PM\nRink 2",
    ...[14, 21, 28].map((day) => `Practice\nThu, Jan ${day} 6:00 PM\nRink 3`),
  ].join("\n"),
  "the size of the teams beside each game": `
    Jan 13, 2027 9:15 PM | 3v3 | Night Owls @ Otters | Rink 2
    Jan 20, 2027 8:00 PM | 3v3 | Hawks @ Night Owls | Rink 1
    Jan 27, 2027 7:30 PM | 11v11 | Night Owls @ Polar Kings | Rink 2`,
  "a line a game": each(
    (g) => `${g.weekday}, Jan ${g.date}, 2027 at ${g.time} vs ${g.opponent} at ${g.venue}`,
  ),
  "dashes between the parts": each((g) => `- 1/${g.date} - ${g.time} - ${g.home} vs. ${g.away} - ${g.venue}`),
  "the teams first": each(
    (g, n) => `Game ${n + 1}: ${g.away} @ ${g.home}, January ${g.date}th, ${g.time} (${g.venue})`,
  ),
  commas: each((g) => `Jan ${g.date}, 2027, ${g.time}, ${g.opponent}, ${g.venue}`),
  "nothing between the parts": each((g) => `1/${g.date} ${g.time} ${g.opponent} ${g.venue}`),
  "the venue before the teams": each((g) => `1/${g.date} ${g.time} ${g.venue} ${g.home} v ${g.away}`),
  "only away games marked": each(
    (g) => `1/${g.date} ${g.time} ${g.home === g.opponent ? "at " : ""}${g.opponent} (7-6-1) - ${g.venue}`,
  ),
  "a captain's message": `Hi all,\n\nFees are due Jan 10, and we meet at Sam's after.\n\n${each((g) => `${g.weekday} 1/${g.date} ${g.time} vs ${g.opponent} (${g.venue})`)}\n\nSee you at the rink,\nDana`,
  "a day's games on one line": each(
    (g) => `Jan ${g.date}: 6pm Bears vs Wolves (Rink 3), ${g.time} ${g.home} vs ${g.away} (${g.venue})`,
  ),
  "one sentence": `We play ${each((g) => `Jan ${g.date} at ${g.time} vs ${g.opponent} at ${g.venue}`, " and ")}.`,
  "referee duties": each(
    (g) =>
      `Jan ${g.date}\n6pm Rink 3: Bears vs Wolves - Night Owls ref\n${g.time} ${g.venue}: ${g.home} vs ${g.away} (Ref: Bears)`,
  ),
  "date headings": each(
    (g) =>
      `Wednesday, January ${g.date}\n6:15 PM Bears vs Wolves, Rink 3\n${g.time} ${g.home} vs ${g.away}, ${g.venue}`,
  ),
  "time headings": each(
    (g) => `January ${g.date}\n${g.time}\nRink 3: Bears vs Wolves\n${g.venue}: ${g.home} vs ${g.away}`,
  ),
  "cards with the date first": each(
    (g) => `${g.weekday}, Jan ${g.date}\n${g.time}\nvs ${g.opponent}\n${g.venue}\nDirections`,
  ),
  "cards with the date last": each((g) => `${g.home} vs ${g.away}\n${g.venue}\nJan ${g.date} · ${g.time}`),
  "cards with the date last, under a dated title": `Season starts Jan 6\n\n${each((g) => `${g.home} vs ${g.away}\nJan ${g.date} · ${g.time}\n${g.venue}`, "\n\n")}`,
  "cards with labels": each(
    (g) => `Opponent: ${g.opponent}\nDate: 1/${g.date}/2027\nTime: ${g.time}\nLocation: ${g.venue}`,
    "\n\n",
  ),
  "cards with a bare opponent": each(
    (g) => `${g.opponent}\nDate: 1/${g.date}/2027\nTime: ${g.time}\n${g.venue}`,
    "\n\n",
  ),
  scoreboards: each(
    (g) => `Jan ${g.date}\n${g.time}\n${g.home}\n(3-1-0)\n${g.away}\n(2-2-0)\n${g.venue}\nPreview`,
  ),
  "the time between the teams": each(
    (g) => `Wednesday ${g.date} January\n${g.home}\n${g.time}\n${g.away}\n${g.venue}`,
  ),
  "calendar leaves": each(
    (g) => `JAN\n${g.date}\n${g.weekday}\n${g.home}\nVS\n${g.away}\n${g.time}\n${g.venue}`,
  ),
  "days under a month": `January 2027\n${each((g) => `${g.weekday}\n${g.date}\n${g.time}\nvs. ${g.opponent}\n${g.venue}`)}`,
  "a table copied a cell a line": `Date\nTime\nHome\nAway\nRink\n${each((g) => `1/${g.date}/27\n${g.time}\n${g.home}\n${g.away}\n${g.venue}`)}`,
};

const STANDINGS = "<table><tr><th>Team<th>W<th>L<tr><td>Night Owls<td>3<td>1<tr><td>Otters<td>2<td>2</table>";

export const PAGES = {
  "a table with rowspans, inside a table that lays out the page": `<table><tr><td><a>Home</a><br><a>Teams</a><td><table>
    <tr><th>Date<th>Time<th colspan=3>Game<th>Rink
    ${each((g) => `<tr><td rowspan=2>Wed<br>Jan ${g.date}<td>6:15 PM<td>Bears<td>vs<td>Wolves<td>Rink 3<tr><td>${g.time}<td><a>${g.home}</a><td>vs<td><a>${g.away}</a><td>${g.venue}`)}
    </table></table>`,
  "a small table under each heading": each(
    (g) =>
      `<h3>January ${g.date}, 2027</h3><table><tr><td>${g.time}<td>${g.home}<td>${g.away}<td>${g.venue}</table>`,
  ),
  "cells that hold more than a name": `<table><thead><tr><th>Date/Time<th>Home<th>Away<th>Location</thead>
    ${each((g) => `<tr><td><div>Jan ${g.date}</div><div>${g.time} EST</div><td><a>${g.home}</a> <small>(3-1)</small><td><a>${g.away}</a> <small>(2-2)</small><td><a>${g.venue}</a><a>Map</a>`)}</table>`,
  "cards beside standings": `<title>League</title><script>document.write("Jan 14 8pm vs Ghosts")</script>${STANDINGS}<ul>
    ${each((g) => `<li><div><span>Jan</span><span>${g.date}</span></div><div><b>${g.away}</b> at <b>${g.home}</b></div><p><time>${g.time}</time> | <a>${g.venue}</a></p><p>Moved from 1/6</p></li>`)}</ul>
    <footer>© 2019. Updated January 2, 2027 3:00 PM</footer>`,
  "a table for each card": each(
    (g) =>
      `<div><p>Wed Jan ${g.date} - ${g.time}</p><table><tr><td>${g.away}<td>-<tr><td>${g.home}<td>-</table><p>${g.venue}</p></div>`,
  ),
  "a day's games line by line in one row": `<table><tr><th>Date<th>Time<th>Home<th>Away<th>Rink
    ${each((g) => `<tr><td>Jan ${g.date}<td>6:15 PM<br>${g.time}<td>Bears<br>${g.home}<td>Wolves<br>${g.away}<td>${g.venue}`)}</table>`,
  "a struck-out time": `<table><tr><th>Date<th>Time<th>Opponent<th>Rink${each((g) => `<tr><td>1/${g.date}/2027<td><del>6:00 PM</del> ${g.time}<td>${g.opponent}<td>${g.venue}`)}</table>`,
  "the same games for wide and narrow screens": `<table><tr><th>Date<th>Time<th>Home<th>Away<th>Rink
    ${each((g) => `<tr><td>1/${g.date}/2027<td>${g.time}<td>${g.home}<td>${g.away}<td>${g.venue}`)}</table>${STANDINGS}
    ${each((g) => `<p>1/${g.date}/2027 ${g.time}<br>${g.away} @ ${g.home}</p>`)}`,
};
