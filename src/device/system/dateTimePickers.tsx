import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, type DateTimePickerProps, Sheet } from "@/components/ui";
import { useMoment } from "@/lib/hooks";
import { instantOf, type WallTime, wallTimeAt } from "@/lib/time";
import { usePalette, useScheme } from "@/theme/hooks";

// The pickers run in UTC, where every wall time exists once, whatever zone the device or the game is in.
const ZONE = "UTC";
const toDate = ({ day, time }: WallTime): Date => new Date(instantOf(day, time, ZONE));
const fromDate = (date: Date): WallTime => wallTimeAt(date.getTime(), ZONE);

/** The system's own dialog, which is open while the component is mounted. */
export function AndroidPicker({ mode, value, onPick, onClose }: DateTimePickerProps): ReactElement {
  const { uses24Hours } = useMoment();
  // New props would reset the open dialog, so the first element is kept.
  const [dialog] = useState(
    <DateTimePicker
      mode={mode}
      value={toDate(value)}
      timeZoneName={ZONE}
      is24Hour={uses24Hours}
      onValueChange={(_event, date) => onPick(fromDate(date))}
      onDismiss={onClose}
    />,
  );
  return dialog;
}

export function IosPicker({ title, mode, value, onPick, onClose }: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => toDate(value));
  const { brand } = usePalette();
  const scheme = useScheme();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onPick(fromDate(date))} />}
    >
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={date}
          timeZoneName={ZONE}
          accentColor={brand}
          themeVariant={scheme}
          onValueChange={(_event, chosen) => setDate(chosen)}
        />
      </View>
    </Sheet>
  );
}
