import { isoTime } from "../../time";
import { dateOrderOf, dayOf, findDatesAndTimes, misspeltWeekday, readNumber, readTime, tokenize } from "..";

const only = (text) => {
  const found = findDatesAndTimes(text);
  expect(found).toHaveLength(1);
  return found[0];
};

test("tokens keep their place in the text and fold case, accents and dashes", () => {
  const text = "Mié. 9h30 – O’Neil's\n49ers";
  const tokens = tokenize(text);
  expect(tokens.map((token) => token.text)).toEqual([
    "mie",
    ".",
    "9",
    "h",
    "30",
    "-",
    "oneils",
    "\n",
    "49",
    "ers",
  ]);
  expect(text.slice(tokens[6].start, tokens[6].end)).toBe("O’Neil's");
});

test.each([
  ["8", 8],
  ["twelve", 12],
  ["twenty-four", 24],
  ["fifty two", 52],
])("%s is %d", (text, value) => {
  expect(readNumber(tokenize(text), 0)?.value).toBe(value);
});

test.each([
  ...["Jan 13, 2027", "January 13th 2027", "13 Jan 2027", "13th of January, 2027", "13-Jan-27", "Jan-13-27"],
  ...["1/13/27", "13.01.2027", "13-01-2027", "2027/01/13", "2027-01-13", "20270113", "Jan. 13 '27"],
  ...["13 janv. 2027", "13 de enero de 2027", "13. Januar 2027"],
])("%s is 13 January 2027", (text) => {
  const { date, start, end } = only(text);
  expect([dayOf(date, 1999), start, end]).toEqual(["2027-01-13", 0, text.length]);
});

test.each([
  ["Wed, Jan 13", { year: null, weekday: 3, order: null }],
  ["Jan 13 (Wed)", { weekday: 3 }],
  ["mar. 12 janv.", { month: 1, date: 12, weekday: 2 }],
  ["Mi., 13.01.", { month: 1, date: 13, weekday: 3 }],
  ["Week 2 Jan 13", { month: 1, date: 13 }],
  ["2/3", { month: 2, date: 3, order: "either" }],
  ["13/1", { month: 1, date: 13, order: "dayFirst" }],
  ["1/13", { order: "monthFirst" }],
  ["3/3", { order: null }],
])("%s says only what it states", (text, stated) => {
  expect(only(text).date).toMatchObject(stated);
});

test.each([
  ["9:15pm", "21:15", "stated"],
  ["915p", "21:15", "stated"],
  ["9.15 P.M.", "21:15", "stated"],
  ["7:30:00 PM", "19:30", "stated"],
  ["12 am", "00:00", "stated"],
  ["noon", "12:00", "stated"],
  ["nine fifteen pm", "21:15", "stated"],
  ["21:15", "21:15", "24h"],
  ["19h30", "19:30", "24h"],
  ["9 h 30", "09:30", "24h"],
  ["19.30 Uhr", "19:30", "24h"],
  ["08:30", "08:30", "padded"],
  ["7:30", "07:30", "open"],
  ["quarter to eight", "07:45", "open"],
  ["Rink 2 - 7pm", "19:00", "stated"],
])("%s is %s", (text, expected, half) => {
  const { time } = only(text);
  expect([isoTime(time.minutes), time.half]).toEqual([expected, half]);
});

test.each([
  ["7-8:30pm", "19:00", "20:30"],
  ["11 to 1pm", "11:00", "13:00"],
  ["11:30pm-12:30", "23:30", "00:30"],
  ["19:00 - 20:00", "19:00", "20:00"],
])("%s is a range", (text, from, to) => {
  const { time, until } = only(text);
  expect([isoTime(time.minutes), isoTime(until.minutes)]).toEqual([from, to]);
});

test.each([
  ["2027-01-13T09:15:00Z", 0],
  ["2027-01-13T09:15:00.000-05:00", -300],
  ["2027-01-13 09:15:00 +0530", 330],
  ["20270113T091500Z", 0],
  ["2027-01-13T09:15", null],
])("%s is a stamp", (text, offset) => {
  expect(findDatesAndTimes(text)).toMatchObject([
    { date: { year: 2027, month: 1, date: 13 } },
    { time: { minutes: 555, half: "24h" }, until: null, offset, end: text.length },
  ]);
});

test("a run of dates is one find", () => {
  expect(only("Jan 11-17").until).toMatchObject({ month: 1, date: 17 });
  expect(only("1/11 - 2/17").until).toMatchObject({ month: 2, date: 17 });
});

test.each([
  "11-6",
  "10:0",
  "Rink 3A",
  "1h30",
  "U12/13",
  "49ers",
  "Feb 30",
  "25:00",
  "13:00 am",
  "Sun Devils",
])("%s is neither a date nor a time", (text) => expect(findDatesAndTimes(text)).toEqual([]));

test("a plain number is a time only to a reader that expects one", () => {
  expect(readTime(tokenize("915"), 0)?.value).toEqual({ minutes: 555, half: "open", bare: true });
});

test("slips in weekdays are read, and words that only look like them are not", () => {
  expect(["wensday", "thrusdays", "tusday", "firday", "saterday"].map(misspeltWeekday)).toEqual([
    3, 4, 2, 5, 6,
  ]);
  expect(["today", "funday", "sundae", "money", "someday"].map(misspeltWeekday)).toEqual(Array(5).fill(null));
});

test("the locale gives the order of a date in figures", () => {
  expect(["en-US", "en-GB", "de-DE"].map(dateOrderOf)).toEqual(["monthFirst", "dayFirst", "dayFirst"]);
});
