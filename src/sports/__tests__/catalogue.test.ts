import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

import { BUILT_IN_SPORTS } from "../builtIn";
import { warningsFor } from "../checks";
import { rateOver, statValue } from "../figures";
import { played, roleAt } from "./played";

const ROLES = BUILT_IN_SPORTS.flatMap((sport) => sport.roles.map(({ id }) => `${sport.id}/${id}`));
const repeated = (items) => items.filter((item, place) => items.indexOf(item) < place);

it("has fifteen sports, each with an icon that exists", () => {
  expect(new Set(BUILT_IN_SPORTS.map(({ id }) => id)).size).toBe(15);
  expect(BUILT_IN_SPORTS.filter(({ icon }) => !(icon in glyphs))).toEqual([]);
});

describe.each(ROLES)("%s", (path) => {
  const { sport, role } = roleAt(path);

  it("tells its figures apart by key, label and abbreviation", () => {
    const figures = [...role.stats, ...role.rates];
    expect(
      ["key", "label", "abbr"].flatMap((name) => repeated(figures.map((figure) => figure[name]))),
    ).toEqual([]);
  });

  it("knows nothing and doubts nothing about a blank log", () => {
    const blank = played(sport, {
      us: 0,
      them: 0,
      untracked: role.stats.filter(({ optional }) => optional).map(({ key }) => key),
    });
    expect(
      role.stats.filter((stat) => (statValue(stat, blank) ?? stat.knownPart?.(blank) ?? null) !== null),
    ).toEqual([]);
    expect(role.rates.filter((rate) => rateOver(rate, [blank]).recorded > 0)).toEqual([]);
    expect(warningsFor([role], blank)).toEqual([]);
  });
});
