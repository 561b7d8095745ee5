import type { Choice, Snapshot } from "@/glance";

/** The native module's two files, in memory. They outlive any one run of the app. */
export function fakeGlanceStore() {
  let text: string | null = null;
  const store = {
    inbox: [] as Choice[],
    writes: 0,
    snapshot: (): Snapshot => JSON.parse(text ?? "null"),
    readInbox: async () => (store.inbox.length > 0 ? JSON.stringify(store.inbox) : null),
    readSnapshot: async () => text,
    async writeSnapshot(next: string) {
      store.writes++;
      text = next;
    },
  };
  return store;
}
