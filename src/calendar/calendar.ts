import { createStore } from "zustand/vanilla";

import { createTaskQueue, onePassAtATime, type Reconciler } from "@/lib/tasks";
import { type Core, gameIdsOfTeam, type ReadableStore } from "@/records";

import type { CalendarAccess, CalendarServices, WritableCalendar } from "./deviceCalendar";
import { type Ledger, readLedger, writeLedger } from "./ledger";
import { planCalendar, rangeToList, type Step } from "./plan";

export type CalendarStatus = {
  access: CalendarAccess;
  calendars: WritableCalendar[];
  deviceId: string | null;
  /** Games whose event the player deleted in the calendar. */
  deleted: readonly string[];
  /** The last pass could not write everything. */
  behind: boolean;
};

export type Calendar = Reconciler & {
  status: ReadableStore<CalendarStatus>;
  requestAccess: () => Promise<CalendarStatus>;
  /** Puts a game, or all of a team's games, in the calendar or takes them out. This device then writes them. */
  setLinked: (gameOrTeamId: string, on: boolean) => Promise<void>;
};

const SHOWN_IN_EVENTS = ["game", "team", "venue", "calendarLink"] as const;

export function createCalendar(core: Core, { deviceCalendar }: CalendarServices): Calendar {
  const { records, settings, clock } = core;
  const status = createStore<CalendarStatus>(() => ({
    access: "unasked",
    calendars: [],
    deviceId: null,
    deleted: [],
    behind: false,
  }));
  const enqueue = createTaskQueue();

  async function take(steps: Step[], calendarId: string, ledger: Ledger): Promise<void> {
    for (const step of steps) {
      if (step.action === "create") await deviceCalendar.create(calendarId, step.details);
      if (step.action === "update") await deviceCalendar.update(step.eventId, step.details);
      if (step.action === "remove") await deviceCalendar.remove(step.eventId);
      if (step.action === "forget") delete ledger.written[step.gameId];
      if ("details" in step) ledger.written[step.gameId] = { calendarId, details: step.details };
    }
  }

  async function pass(): Promise<void> {
    const [ledger, access] = await Promise.all([readLedger(core), deviceCalendar.access()]);
    const calendars = access === "granted" ? await deviceCalendar.calendars() : [];
    status.setState({ access, calendars, deviceId: ledger.deviceId });

    const calendarIds = calendars.map(({ id }) => id);
    const calendarId = calendarIds.find((id) => id === settings.store.getState().calendarId);
    const situation = { tables: records.store.getState(), ledger, now: clock.now() };
    const range = calendarId && rangeToList(situation);
    if (!range) return status.setState({ deleted: [], behind: false });

    const plan = planCalendar(
      situation,
      calendarId,
      await deviceCalendar.events(calendarIds, range.from, range.until),
    );
    let behind = false;
    for (const steps of plan) await take(steps, calendarId, ledger).catch(() => (behind = true));
    await writeLedger(core, ledger);
    status.setState({
      behind,
      deleted: plan.flat().flatMap(({ action, gameId }) => (action === "offer" ? [gameId] : [])),
    });
  }

  const reconcile = onePassAtATime(() => enqueue(pass).catch(() => status.setState({ behind: true })));

  return {
    status,
    reconcile,
    watch() {
      const stops = [
        records.store.subscribe((tables, before) => {
          if (SHOWN_IN_EVENTS.some((type) => tables[type] !== before[type])) void reconcile();
        }),
        settings.store.subscribe(({ calendarId }, before) => {
          if (calendarId !== before.calendarId) void reconcile();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    async requestAccess() {
      await deviceCalendar.requestAccess();
      await reconcile();
      return status.getState();
    },
    setLinked: (id, on) =>
      enqueue(async () => {
        const ledger = await readLedger(core);
        const covered = gameIdsOfTeam(records.store.getState(), id).add(id);
        for (const gameId of status.getState().deleted)
          if (covered.has(gameId)) delete ledger.written[gameId];
        await writeLedger(core, ledger);
        status.setState({ deviceId: ledger.deviceId });
        await records.commit((draft) => {
          for (const gameId of covered) draft.remove("calendarLink", gameId);
          draft.put("calendarLink", { id, on, deviceId: ledger.deviceId });
        });
      }),
  };
}
