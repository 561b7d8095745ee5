import { blank } from "../ink/gray";
import { readStrip } from "../ink/readStrip";
import { looksMisread, mended, oddSpellings } from "../ink/spelling";
import { DOUBTED } from "../page";

/** Reads ink of this many shapes with an engine that gives these answers in turn. */
function read(shapes: number, answers: [string, number][], mayStartWithIcon = false) {
  const proof = {
    gray: blank(60, 20),
    box: { left: 0, top: 0, right: 60, bottom: 20 },
    shade: 0,
    contrast: 255,
    shapes,
  };
  let looks = 0;
  const { text, confidence } = readStrip(proof, mayStartWithIcon, () => {
    const [answer, score] = answers[looks++ % answers.length];
    return answer.split(" ").map((word) => ({ text: word, score }));
  });
  return { text, sure: confidence > DOUBTED, looks };
}

test("a clear reading that accounts for every shape needs one look", () => {
  expect(read(5, [["Jan 11", 96]])).toEqual({ text: "Jan 11", sure: true, looks: 1 });
});

test("a reading that lost a figure gives way to one that did not, however sure the engine was", () => {
  expect(
    read(5, [
      ["Jan 1", 96],
      ["Jan 11", 93],
      ["Jan 11", 90],
    ]),
  ).toMatchObject({ text: "Jan 11", sure: true });
  expect(read(5, [["Jan 1", 96]])).toMatchObject({ sure: false });
});

test("readings that keep disagreeing are doubted", () => {
  expect(
    read(4, [
      ["Jan 13", 90],
      ["Jan 18", 90],
    ]),
  ).toMatchObject({ sure: false });
});

test("a colon that is sometimes read as a point is no disagreement", () => {
  expect(
    read(4, [
      ["8.00", 85],
      ["8:00", 80],
    ]),
  ).toEqual({ text: "8:00", sure: true, looks: 2 });
});

test("an icon before the text is left out, and an at sign is not", () => {
  expect(read(6, [["9 Rink 2", 95]], true).text).toBe("Rink 2");
  expect(read(7, [["@ Otters", 95]], true).text).toBe("@ Otters");
  expect(read(4, [["9 Jan", 95]]).text).toBe("9 Jan");
  expect(read(3, [["7 am", 95]], true).text).toBe("7 am");
});

test.each([
  ["lce Hounds", "Ice Hounds"],
  ["Old Puckers ||", "Old Puckers II"],
  ["Fn, Jan22", "Fri, Jan 22"],
  ["VS Otters", "vs Otters"],
  ["‘Blades of Glory", "Blades of Glory"],
  ["Los Llamas U12", "Los Llamas U12"],
])("%s is read as %s", (slip, right) => expect(mended(slip)).toBe(right));

test.each(["1110 PM", "9115 AM", "115/27", "1O:30", "0tters", "Rink |", "Riverside Uni..."])(
  "%s looks misread",
  (text) => expect(looksMisread(text)).toBe(true),
);

test.each(["11:10pm", "1/15/2027", "1st Round", "49ers", "P22 South", "Jan 13, 2027: Otters"])(
  "%s looks right",
  (text) => expect(looksMisread(text)).toBe(false),
);

test("a rare spelling of a common name is odd, and sister teams are not", () => {
  const names = ["Glory", "Glory", "Glory", "Glorv", "Otters A", "Otters B", "Otters B"];
  expect([...oddSpellings(names)]).toEqual(["Glorv"]);
});
