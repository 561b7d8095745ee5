import { formatsFor, instantOf, nextWeekday, plusDays, plusMonths, resolveWallTime, wallTimeAt } from "..";

const zone = "America/New_York";
const formats = formatsFor({
  now: instantOf("2027-03-14", 30, zone),
  zone,
  locale: "en-US",
  uses24Hours: false,
});

process.stdout.write(
  JSON.stringify([
    new Date(resolveWallTime("2027-11-07", 90, zone).instant).toISOString(),
    wallTimeAt(instantOf("2027-03-14", 150, zone), zone),
    plusDays("2027-03-10", 7),
    plusMonths("2027-01-31", 1),
    nextWeekday("2027-01-08", 3),
    formats.relativeDay("2027-03-14"),
    formats.day("2027-03-17"),
    formats.time(1275),
  ]),
);
