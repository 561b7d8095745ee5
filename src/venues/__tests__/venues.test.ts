import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { deleteVenue, ensureVenue, saveVenue } from "../commands";
import { readCoordinates, writeCoordinates } from "../coordinates";
import { needsAddress, openDirections } from "../directions";

describe("pasted coordinates", () => {
  it.each([
    "43.65, -79.38",
    " (43.65 -79.38) ",
    "43,65; −79,38",
    "43,65, -79,38",
    "43.65° N, 79.38° W",
    `43°39'00.0"N 79°22'48.0"W`,
    "geo:43.65,-79.38?z=16",
    "geo:0,0?q=43.65,-79.38(Rink)",
    "https://maps.apple.com/?q=Rink%202&ll=43.65%2C-79.38",
    "https://www.google.com/maps/@43.65,-79.38,15z",
    "https://www.google.com/maps/place/Rink/@43.7,-79.4,17z/data=!3m1!8m2!3d43.65!4d-79.38",
    "https://www.openstreetmap.org/#map=17/43.65/-79.38",
  ])("are read from %s", (text) => {
    expect(readCoordinates(text)).toEqual({ lat: 43.65, lng: -79.38 });
  });

  it.each(["", "Rink 2", "12, 400 River Road", "95.1, 10.2", "https://maps.app.goo.gl/abc123"])(
    "are not found in %j",
    (text) => {
      expect(readCoordinates(text)).toBeNull();
    },
  );

  it("read back as they are written, whole degrees too", () => {
    expect(readCoordinates(writeCoordinates({ lat: 45, lng: -0.0000012 }))).toEqual({
      lat: 45,
      lng: -0.0000012,
    });
  });
});

describe("directions", () => {
  const venue = { name: "Rink 2", address: null, lat: null, lng: null, addressAsked: false };
  const urlFor = (kind, fields) =>
    openDirections({ kind, open: async (url) => url }, { ...venue, ...fields });

  it("use coordinates, else the address as text, else the name", async () => {
    expect(await urlFor("apple", { lat: 43.65, lng: -79.38, address: "x" })).toBe(
      "https://maps.apple.com/?daddr=43.65,-79.38",
    );
    expect(await urlFor("android", { address: "A&B Rd #2 (rear)" })).toBe(
      "geo:0,0?q=A%26B%20Rd%20%232%20%28rear%29",
    );
    expect(await urlFor("android", {})).toBe("geo:0,0?q=Rink%202");
  });

  it("ask for an address only once", () => {
    expect(
      [venue, { ...venue, addressAsked: true }, { ...venue, address: "1 Main" }].map(needsAddress),
    ).toEqual([true, false, false]);
  });
});

it("finds a schedule's venue again after the player renamed it, and refuses a second of one name", async () => {
  const { core, tables } = await testCore();
  const ensure = async (name) => (await core.records.commit((draft) => ensureVenue(draft, name))).result;
  await saveVenue(core, { ...(await ensure("RINK 2")), name: "Riverside Arena" });
  expect([(await ensure("Rink 2")).name, tables().venue.size]).toEqual(["Riverside Arena", 1]);
  await expect(saveVenue(core, { id: "other", name: "riverside arena" })).rejects.toThrow(
    "already have a venue",
  );
});

it("leaves games and teams with no venue when theirs is deleted", async () => {
  const { core, tables } = await testCore();
  await saveVenue(core, { id: "rink", name: "Rink" });
  await addTeam(core, { defaultVenueId: "rink" });
  const { id } = await addGame(core, "2027-01-13T21:15", { venueId: "rink" });
  await deleteVenue(core, "rink");
  expect([tables().game.get(id).venueId, tables().team.get("owls").defaultVenueId]).toEqual([null, null]);
});
