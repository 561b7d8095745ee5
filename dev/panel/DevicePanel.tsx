import type { ReactElement } from "react";
import { useStore } from "zustand";

import {
  attempt,
  Button,
  Chip,
  Chips,
  type Choice,
  Field,
  Rows,
  Section,
  Segmented,
  SwitchRow,
} from "@/components/ui";
import { useMoment } from "@/lib/hooks";
import { capitalize } from "@/lib/text";
import { formatMinutes, fromIsoWallTime, isoTime, MINUTE, wallTimeAt, type Zone } from "@/lib/time";

import { resetDevice } from "../reset";
import { loadSample } from "../sample";
import { clock, device, type Permission, type PermissionName, setClock } from "../standIns/device";
import { closePanel } from "./state";
import type { PanelProps } from "./types";

const STEPS_MIN = [15, 60, 1440, 7 * 1440];
const PERMISSIONS: PermissionName[] = ["notifications", "calendar", "photos"];

const ANSWERS: Choice<Permission>[] = [
  { value: "unasked", label: "Not asked" },
  { value: "granted", label: "Granted" },
  { value: "denied", label: "Denied" },
];

const ZONES: Choice<Zone | null>[] = [
  { value: null, label: "Here" },
  { value: "America/Los_Angeles", label: "Pacific" },
  { value: "Europe/London", label: "London" },
  { value: "Asia/Tokyo", label: "Tokyo" },
];

export function DevicePanel({ runtime }: PanelProps): ReactElement {
  const state = useStore(device);
  const { now, zone } = useMoment();
  const { day, time } = wallTimeAt(now, zone);
  const load = (games?: number): Promise<void> => attempt(loadSample(runtime.core, games)).then(closePanel);
  return (
    <>
      <Section label="Clock" note={zone}>
        <input
          aria-label="Device clock"
          type="datetime-local"
          max="2999-12-31T23:59"
          value={`${day}T${isoTime(time)}`}
          onChange={({ target }) => target.value >= "1970" && setClock(fromIsoWallTime(target.value, zone))}
          className="min-h-12 rounded-control border border-line bg-card px-4 font-semibold text-15 text-ink"
        />
        <Chips>
          {STEPS_MIN.map((minutes) => (
            <Chip
              key={minutes}
              label={`+${formatMinutes(minutes)}`}
              onPress={() => setClock(clock.now() + minutes * MINUTE)}
            />
          ))}
          <Chip dashed label="Real time" onPress={() => device.setState({ clockOffset: 0 })} />
        </Chips>
        <Segmented
          label="Time zone"
          choices={ZONES}
          value={state.zone}
          onChange={(chosen) => device.setState({ zone: chosen })}
        />
      </Section>
      <Section label="Permissions">
        {PERMISSIONS.map((name) => (
          <Field key={name} label={capitalize(name)}>
            <Segmented
              label={`${capitalize(name)} permission`}
              choices={ANSWERS}
              value={state[name]}
              onChange={(answer) => device.setState({ [name]: answer })}
            />
          </Field>
        ))}
      </Section>
      <Rows>
        <SwitchRow
          icon="airplane-outline"
          title="Airplane mode"
          value={state.offline}
          onChange={(offline) => device.setState({ offline })}
        />
        <SwitchRow
          icon="chatbubble-ellipses-outline"
          title="On-device assistance"
          detail="From the next launch"
          value={state.assistance}
          onChange={(assistance) => device.setState({ assistance })}
        />
      </Rows>
      <Section label="Data">
        <Button small variant="secondary" label="Load the sample player" onPress={() => load()} />
        <Button small variant="secondary" label="Load 5,000 games" onPress={() => load(5000)} />
        <Button small variant="danger" label="Reset this device" onPress={resetDevice} />
      </Section>
    </>
  );
}
