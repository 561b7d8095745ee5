import { initialsOf, nameKey } from "../text";

it("treats names as the same whatever their case, spacing, apostrophes or leading The", () => {
  expect(new Set(["The Otter’s", "otters", " OTTERS ", "Ot ters"].map(nameKey)).size).toBe(1);
  expect(nameKey("Otters 2")).not.toBe(nameKey("Otters"));
  expect(nameKey("Theatre Club")).toBe("theatreclub");
});

it("makes a crest's letters from any name", () => {
  expect(["Night Owls", "The Otters", "49ers", "O'Malley's Pub", "🦉", ""].map(initialsOf)).toEqual([
    "NO",
    "OT",
    "49",
    "OP",
    "🦉",
    "?",
  ]);
});
