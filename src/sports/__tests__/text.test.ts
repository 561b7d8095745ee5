import fc from "fast-check";

import { formatRate, formatStat, formatTotal, parseStat } from "../text";

it.each([
  ["count", { "3": 3, " 0 ": 0, "2.0": 2, "1,250": 1250, "": null, "–": null, "N/A": null }],
  ["count", { "1.5": undefined, "-1": undefined, "1e3": undefined, two: undefined, "99999999": undefined }],
  ["decimal", { "1.5": 1.5, "1,5": 1.5, ".5": 0.5, "2.": 2, "1.2.3": undefined }],
  [
    "time",
    { "59:42": 3582, "45": 2700, "1.5": 90, ":30": 30, "1:05:00": 3900, "0:12.34": 12.34, "1:75": undefined },
  ],
  [
    "innings",
    { "5.2": 17, "7": 21, "0.1": 1, "5,1": 16, "5 2/3": 17, "5⅓": 16, "2/3": 2, "5.67": 17, "5.33": 16 },
  ],
  ["innings", { "5.3": undefined, "5.5": undefined, "5.7": undefined, ".": undefined, "-1": undefined }],
  ["bool", { Yes: 1, n: 0, TRUE: 1, maybe: undefined }],
])("reads a %s", (type, readings) => {
  const read = Object.keys(readings).map((text) => [text, parseStat({ type }, text)]);
  expect(Object.fromEntries(read)).toEqual(readings);
});

it("reads back whatever it writes", () => {
  const whole = fc.nat(99_999);
  const values = fc.oneof(
    fc.tuple(fc.constantFrom({ type: "count" }, { type: "innings" }, { type: "time" }), whole),
    fc.tuple(fc.constant({ type: "count", signed: true }), fc.integer({ min: -99, max: 99 })),
    fc.tuple(
      fc.constant({ type: "decimal" }),
      whole.map((value) => value / 1000),
    ),
    fc.tuple(
      fc.constant({ type: "time" }),
      whole.map((value) => value / 100),
    ),
    fc.tuple(fc.constant({ type: "bool" }), fc.nat(1)),
  );
  fc.assert(
    fc.property(values, ([stat, value]) => parseStat(stat, formatStat(stat, value)) === value),
    { seed: 5, numRuns: 1000 },
  );
});

it("writes figures as a box score does", () => {
  expect(formatTotal({ type: "innings" }, 421)).toBe("140.1");
  expect(formatTotal({ type: "time" }, 3605)).toBe("60:05");
  expect(formatTotal({ type: "count", signed: true }, 3)).toBe("+3");
  expect(formatTotal({ type: "count" }, null)).toBe("–");
  expect(
    [193 / 541, 1.083, -0.125, -0.0001].map((value) => formatRate({ display: "average" }, value)),
  ).toEqual([".357", "1.083", "-.125", ".000"]);
  expect(formatRate({ display: "hundredths" }, 1.005)).toBe("1.01");
  expect(formatRate({ display: "percent" }, 7 / 17)).toBe("41.2%");
});
