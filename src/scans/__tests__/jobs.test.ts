import { PlayerError } from "@/lib/errors";

import { hostedScanner, jobs } from "../jobs";

const bytes = new Uint8Array([1, 2, 3]);

test("a read lasts until its engine answers, and passes on its progress", async () => {
  const onProgress = jest.fn();
  const reading = hostedScanner.readPdf(bytes, { onProgress });
  const [job] = jobs.getState();
  job.report({ fraction: 0.5, label: "Reading page 2 of 2" });
  job.finish({ grids: [{ rows: [[{ text: "Otters" }]] }] });

  expect(await reading).toEqual([{ rows: [[{ text: "Otters" }]] }]);
  expect(onProgress).toHaveBeenCalledWith({ fraction: 0.5, label: "Reading page 2 of 2" });
  expect(jobs.getState()).toEqual([]);
});

test("cancelling one read leaves another running, and a refusal reaches the player", async () => {
  const cancelling = new AbortController();
  const cancelled = hostedScanner.readPictures([bytes], { signal: cancelling.signal });
  const other = hostedScanner.readPdf(bytes, {});
  cancelling.abort();
  await expect(cancelled).rejects.toThrow("cancelled");
  expect(jobs.getState().map(({ kind }) => kind)).toEqual(["pdf"]);

  jobs.getState()[0].finish({ refusal: "This PDF is damaged." });
  await expect(other).rejects.toStrictEqual(new PlayerError("This PDF is damaged."));
});

test("a read that was cancelled already starts no engine", async () => {
  const reading = hostedScanner.readPdf(bytes, { signal: AbortSignal.abort() });
  expect(jobs.getState()).toEqual([]);
  await expect(reading).rejects.toThrow("cancelled");
});
