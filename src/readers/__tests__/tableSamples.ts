/** Each holds `GAMES`. */
export const TABLES = {
  "home and away, with other teams and a referee column": `
    Game,Date,Time,Home,Away,Referee,Rink
    1,1/13/2027,9:15 PM,Night Owls,Otters,Hawks,2
    2,1/13/2027,8:00 PM,Hawks,Polar Kings,Night Owls,1
    3,1/20/2027,8:00 PM,Hawks,Night Owls,Otters,1
    4,1/27/2027,7:30 PM,Night Owls,Polar Kings,Hawks,2
    5,1/27/2027,8:45 PM,Night Owls 2,Hawks,Otters,2
    6,2/3/2027,8:45 PM,Otters,Night Owls 2,Hawks,2`,
  "opponents only, with an arrival time first": `
    Date,Arrival Time,Start Time,Home/Away,Opponent,Location,Snacks
    Wed 1/13,8:45 PM,9:15 PM,Home,Otters,Rink 2,Dana
    Wed 1/20,7:30 PM,8:00 PM,Away,@ Hawks,Rink 1,Lee
    Wed 1/27,7:00 PM,7:30 PM,Home,Polar Kings,Rink 2,Sam`,
  "no header": `
    2027-01-13\t21:15\tRink 2\tOtters
    2027-01-20\t20:00\tRink 1\tHawks
    2027-01-27\t19:30\tRink 2\tPolar Kings`,
  "no header, with a column of vs": `
    Wed,Jan 13,9:15pm,Night Owls,vs,Otters,Rink 2
    Wed,Jan 20,8:00pm,Hawks,vs,Night Owls,Rink 1
    Wed,Jan 27,7:30pm,Night Owls,vs,Polar Kings,Rink 2`,
  French: `
    Date;Heure;Visiteur;Receveur;Aréna
    mercredi 13 janvier 2027;21h15;Otters;Night Owls;Rink 2
    mercredi 20 janvier 2027;20h;Night Owls;Hawks;Rink 1
    mercredi 27 janvier 2027;19h30;Polar Kings;Night Owls;Rink 2`,
  "headers in a language that it doesn't know": `
    Päivä;Klo;Koti;Vieras;Kenttä
    13.1.2027;21.15;Night Owls;Otters;Rink 2
    20.1.2027;20.00;Hawks;Night Owls;Rink 1
    27.1.2027;19.30;Night Owls;Polar Kings;Rink 2`,
  "a date over several rows, and a time over several rinks": `
    Date,Time,Rink,Home,Away
    Jan 13 2027,8:00 PM,Rink 1,Bears,Hawks
    ,9:15 PM,Rink 1,Polar Kings,Wolves
    ,,Rink 2,Otters,Night Owls
    Jan 20 2027,8:00 PM,Rink 1,Night Owls,Hawks
    ,,Rink 2,Otters,Wolves
    Jan 27 2027,7:30 PM,Rink 1,Hawks,Wolves
    ,,Rink 2,Polar Kings,Night Owls`,
  "a header under each date heading": `
    "Week 1 - Wednesday, January 13"
    Time,Location,Team 1,Team 2
    8:00 PM,Rink 1,Bears,Hawks
    9:15 PM,Rink 2,Otters,Night Owls

    "Week 2 - Wednesday, January 20"
    Time,Location,Team 1,Team 2
    8:00 PM,Rink 1,Night Owls,Hawks

    "Week 3 - Wednesday, January 27"
    Time,Location,Team 1,Team 2
    7:30 PM,Rink 2,Polar Kings,Night Owls`,
  "a copy that lost the cells under its dates": `
    Date\tTime\tHome\tAway\tRink
    Jan 13\t8:00 PM\tBears\tHawks\tRink 1
    9:15 PM\tOtters\tNight Owls\tRink 2
    Jan 20\t8:00 PM\tNight Owls\tHawks\tRink 1
    Jan 27\t6:15 PM\tBears\tOtters\tRink 1
    7:30 PM\tPolar Kings\tNight Owls\tRink 2`,
  "venues as columns": `
    Date,Time,Rink 1,Rink 2,Bye
    Jan 13,8:00 PM,Bears v Hawks,,Foxes
    ,9:15 PM,Polar Kings v Wolves,Otters v Night Owls,
    Jan 20,8:00 PM,Night Owls v Hawks,Otters v Wolves,Bears
    Jan 27,7:30 PM,Hawks v Wolves,Polar Kings v Night Owls,Otters
    Feb 3,7:30 PM,Hawks v Otters,Polar Kings v Bears,Night Owls`,
  "times as columns": `
    Date,Rink,7:30 PM,8:00 PM,9:15 PM
    Jan 13,Rink 1,Bears vs Hawks,,Polar Kings vs Wolves
    ,Rink 2,,Foxes vs Bears,Otters vs Night Owls
    Jan 20,Rink 1,,Night Owls vs Hawks,Otters vs Wolves
    Jan 27,Rink 2,Polar Kings vs Night Owls,,Hawks vs Wolves`,
  "dates as columns": `
    ,,Jan 13,Jan 20,Jan 27
    7:30 PM,Rink 2,Bears vs Hawks,Otters vs Wolves,Polar Kings vs Night Owls
    8:00 PM,Rink 1,Polar Kings vs Wolves,Night Owls vs Hawks,Hawks vs Wolves
    9:15 PM,Rink 2,Otters vs Night Owls,Bears vs Polar Kings,Otters vs Bears`,
  "a pair of team columns under each venue": `
    ,,Rink 1,,Rink 2,
    Date,Time,Home,Away,Home,Away
    1/13/27,9:15 PM,Bears,Hawks,Otters,Night Owls
    1/20/27,8:00 PM,Night Owls,Hawks,Otters,Bears
    1/27/27,7:30 PM,Hawks,Otters,Polar Kings,Night Owls`,
  "a venue and a pair of teams under each time": `
    ,7:30 PM,,,8:00 PM,,,9:15 PM
    Date,Rink,Away,Home,Rink,Away,Home,Rink,Away,Home
    1/13/27,1,Bears,Hawks,,,,2,Otters,Night Owls
    1/20/27,2,Otters,Bears,1,Night Owls,Hawks
    1/27/27,2,Polar Kings,Night Owls,1,Hawks,Otters,2,Bears,Wolves`,
  "blocks side by side": `
    Date,Time,Opponent,Rink,,Date,Time,Opponent,Rink
    Jan 13,9:15 PM,Otters,2,,Jan 27,7:30 PM,Polar Kings,2
    Jan 20,8:00 PM,Hawks,1`,
  "blocks with date headings": `
    Wednesday Jan 13,,,,Wednesday Jan 27
    8:00 PM,Bears @ Hawks,Rink 1,,6:15 PM,Bears @ Otters,Rink 1
    9:15 PM,Otters @ Night Owls,Rink 2,,7:30 PM,Polar Kings @ Night Owls,Rink 2
    Wednesday Jan 20,,,,Wednesday Feb 3
    8:00 PM,Night Owls @ Hawks,Rink 1,,8:00 PM,Hawks @ Otters,Rink 1`,
  "numbered teams with a referee's number, and the legend below": `
    Date,Time,Rink 1,Rink 2
    Jan 13,9:15 PM,3 vs 4 (1),1 vs 2 (3)
    Jan 20,8:00 PM,3 vs 1 (2),2 vs 4 (1)
    Jan 27,7:30 PM,2 vs 3 (4),4 vs 1 (2)

    1. Night Owls,,3. Hawks
    2. Otters,,4. Polar Kings`,
  "numbered teams with dashes": `
    Team #,Team Name,Captain
    1,Night Owls,Dana
    2,Otters,Lee
    3,Hawks,Sam
    4,Polar Kings,Kit

    Date,Time,Rink 1,Rink 2
    Jan 13,9:15 PM,3-4,1-2
    Jan 20,8:00 PM,3-1,2-4
    Jan 27,7:30 PM,2-3,4-1`,
  "a calendar's export": `
    Subject,Start Date,Start Time,End Date,End Time,Description,Location
    Night Owls vs Otters,01/13/2027,9:15 PM,01/13/2027,10:15 PM,Otters at Night Owls,Rink 2
    Team practice,01/16/2027,9:00 AM,01/16/2027,10:00 AM,,Rink 1
    Night Owls at Hawks,01/20/2027,8:00 PM,01/20/2027,9:00 PM,Night Owls at Hawks,Rink 1
    Night Owls vs Polar Kings,01/27/2027,7:30 PM,01/27/2027,8:30 PM,Polar Kings at Night Owls,Rink 2`,
  "month and day in columns of their own": `
    Year,Month,Day,Time,Opponent,Venue
    2027,January,13,2115,Otters,Rink 2
    2027,,20,2000,Hawks,Rink 1
    2027,,27,1930,Polar Kings,Rink 2`,
  "stamps with offsets": `
    game_id,starts_at,home_team_name,away_team_name,venue_name
    a1,2027-01-14T02:15:00Z,Night Owls,Otters,Rink 2
    a2,2027-01-20T19:00:00-06:00,Hawks,Night Owls,Rink 1
    a3,2027-01-28T00:30:00Z,Night Owls,Polar Kings,Rink 2`,
  "stamps beside a time that is said to be UTC": `
    date,time_utc,start_time_iso,home_team,away_team,venue
    2027-01-14,02:15:00,2027-01-14T02:15:00Z,Night Owls,Otters,Rink 2
    2027-01-21,01:00:00,2027-01-21T01:00:00Z,Hawks,Night Owls,Rink 1
    2027-01-28,00:30:00,2027-01-28T00:30:00Z,Night Owls,Polar Kings,Rink 2`,
  "stamps whose Z is false": `
    Date,Visitor,Details,Home,Location
    2027-01-13T21:15:00.000Z,Otters,9:15 PM,Night Owls,Rink 2
    2027-01-20T20:00:00.000Z,Night Owls,,Hawks,Rink 1
    2027-01-27T19:30:00.000Z,Polar Kings,7:30 PM,Night Owls,Rink 2`,
  Markdown: `
    | Date | Time | Matchup | Where |
    |------|------|---------|-------|
    | Jan 13, 2027 | 9:15 PM | **Night Owls** vs Otters | Rink 2 |
    | Jan 20, 2027 | 8:00 PM | Hawks vs **Night Owls** | Rink 1 |
    | Jan 27, 2027 | 7:30 PM | **Night Owls** vs Polar Kings | Rink 2 |`,
  "columns lined up with spaces": `
    DATE          TIME      HOME          AWAY          RINK
    Wed, Jan 13   8:00 PM   Bears         Hawks         Rink 1
                  9:15 PM   Otters        Night Owls    Rink 2
    Wed, Jan 20   8:00 PM   Night Owls    Hawks         Rink 1
    Wed, Jan 27   6:15 PM   Bears         Otters        Rink 1
                  7:30 PM   Polar Kings   Night Owls    Rink 2`,
  "matchups with dashes": `
    Datum;Zeit;Begegnung;Halle
    Mi, 13.01.2027;21:15 Uhr;Night Owls - Otters;Rink 2
    Mi, 20.01.2027;20:00 Uhr;Hawks - Night Owls;Rink 1
    Mi, 27.01.2027;19:30 Uhr;Night Owls - Polar Kings;Rink 2`,
  "a column of opponents for each team": `
    Date,Time,Rink,Night Owls,Early Birds
    Jan 13,9:15 PM,Rink 2,Otters,Bears
    Jan 20,8:00 PM,Rink 1,Hawks,Otters
    Jan 27,7:30 PM,Rink 2,Polar Kings,Wolves`,
  "a row for each team of a game": `
    Date,Time,Team,Rink
    1/13/2027,8:00 PM,Bears,Rink 1
    ,,Hawks,
    1/13/2027,9:15 PM,Night Owls,Rink 2
    ,,Otters,
    1/20/2027,8:00 PM,Hawks,Rink 1
    ,,Night Owls,
    1/27/2027,7:30 PM,Polar Kings,Rink 2
    ,,Night Owls,`,
  "am and pm in a column of their own, and teams joined by a word": `
    date,start_time,am_pm,teams,location
    1/13,9:15,PM,Night Owls and Otters,Rink 2 (Map)
    1/20,8:00,PM,Hawks and Night Owls,Rink 1 (Map)
    1/27,7:30,PM,Night Owls and Polar Kings,Rink 2 (Map)`,
  "a wall calendar": `
    January 2027
    Mon,Tue,Wed,Thu,Fri
    11,12,13,14,15
    ,,9:15 PM vs Otters (Rink 2),,
    18,19,"20
    8:00 PM @ Hawks
    Rink 1",21,22
    25,26,27,28,29
    ,,7:30 PM vs Polar Kings (Rink 2),,`,
  "teams down the side and dates across the top": `
    Team,Jan 13,Jan 20,Jan 27
    Otters,9:15 PM vs Night Owls - Rink 2,7:00 PM vs Bears - Rink 1,BYE
    Night Owls,9:15 PM vs Otters - Rink 2,8:00 PM vs Hawks - Rink 1,7:30 PM vs Polar Kings - Rink 2`,
  "a list for each team": `
    Otters
    Date,Time,Opponent,Rink
    1/13/27,9:15 PM,Night Owls,2
    1/21/27,7:00 PM,Hawks,1

    Night Owls
    Date,Time,Opponent,Rink
    1/13/27,9:15 PM,Otters,2
    1/20/27,8:00 PM,Hawks,1
    1/27/27,7:30 PM,Polar Kings,2`,
  "each date under its weekday": `
    Day,Time,Home,Away,Rink
    Wednesday,9:15 PM,Night Owls,Otters,2
    Jan 13,10:30 PM,Bears,Hawks,2
    Wednesday,8:00 PM,Hawks,Night Owls,1
    Jan 20,9:15 PM,Bears,Otters,1
    Wednesday,6:15 PM,Bears,Hawks,2
    Jan 27,7:30 PM,Night Owls,Polar Kings,2`,
  "a scoreboard with each rink over its two teams": `
    Week 1: 1/13
    9:15 PM,Rink 1
    9:15 PM,Men at Work,1
    9:15 PM,Hawks,0
    9:15 PM,Rink 2
    9:15 PM,Night Owls,3
    9:15 PM,Otters,2
    Week 2: 1/20
    8:00 PM,Rink 1
    8:00 PM,Hawks,0
    8:00 PM,Night Owls,0
    Week 3: 1/27
    7:30 PM,Rink 1 - 3rd Place
    7:30 PM,Otters,0
    7:30 PM,Hawks,0
    7:30 PM,Rink 2
    7:30 PM,Night Owls,0
    7:30 PM,Polar Kings,0`,
  "numbered teams in cells of their own, with notes and the list of teams beside them": `
    ,Rink 1 (8:00 PM),,,Rink 2 (9:15 PM),,,Rink 2 (7:30 PM),,,Notes,Teams
    1/13/27,3,vs,4,1,vs,2,5,vs,6,Opening night,Team 1: Night Owls
    1/20/27,1,vs,3,5,vs,6,4,vs,2,Bring jerseys,Team 2: Otters
    1/27/27,2,vs,5,3,vs,6,1,vs,4,,Team 3: Hawks
    2/3/27,2,vs,3,4,vs,5,6,vs,7,,Team 4: Polar Kings`,
  "a bye where the venue would be, and marks around names": `
    Date,Time,Home,Away,Location
    1/13/27,9:15 PM,Night Owls,Otters,Home (Rink 2)
    1/20/27,8:00 PM,Hawks (Cup),Night Owls (Cup),Away (Rink 1)
    1/27/27,7:30 PM,Night Owls,Polar Kings,Rink 2
    2/3/27,12:00 PM,Night Owls,Hawks,Bye Week`,
  "standings under the games": `
    Winter League,,,,Printed 12/20/2026 4:12 PM
    Date,Time,Home,Away,Rink
    1/13,9:15 PM,#2 Night Owls,#1 Otters,Rink 2
    1/20,8:00 PM,#3 Hawks,#2 Night Owls,Rink 1
    1/27,7:30 PM,#2 Night Owls,10 Polar Kings,Rink 2
    2/3,,#2 Night Owls,BYE,
    2/10,7:30 PM,1st place,2nd place,Rink 1

    W,L,Team,Captain,Pts
    3,1,Night Owls,Dana,6
    2,2,Otters,Lee,4`,
};
