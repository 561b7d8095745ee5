import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Chip, Chips, type IconName, Section } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { groupBy } from "@/lib/lists";

import { chipsOf, type Understood } from "../chips";
import type { Topic } from "../corrections";
import type { Pattern } from "../pattern";
import { type Target, TITLES } from "./pickers/frame";

const ICONS: Record<Topic, IconName> = {
  weekdays: "repeat-outline",
  dates: "calendar-outline",
  times: "time-outline",
  opponents: "shield-outline",
  venue: "location-outline",
  length: "hourglass-outline",
  run: "calendar-outline",
  skips: "remove-circle-outline",
};
const MOST_FOLDED = 15;

type Picking = { onPick: (target: Target) => void };

function TopicChip({
  topic,
  pattern,
  slot,
  label,
  isOffer,
  onPick,
}: Understood & Target & Picking): ReactElement {
  return (
    <Chip
      label={label}
      spokenLabel={isOffer ? label : `${TITLES[topic]}: ${label}`}
      icon={isOffer ? "add" : ICONS[topic]}
      dashed={isOffer}
      onPress={() => onPick({ topic, pattern, slot })}
    />
  );
}

type Props = Picking & { patterns: readonly Pattern[]; usualVenue: string | null };

export function UnderstoodChips({ patterns, usualVenue, onPick }: Props): ReactElement {
  const formats = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  const chips = patterns.flatMap((one, pattern) =>
    chipsOf(one, formats, usualVenue).map((chip) => ({ ...chip, pattern })),
  );
  const groups = groupBy(showsAll ? chips : chips.slice(0, MOST_FOLDED), ({ pattern }) => pattern);
  const fold = { label: showsAll ? "Show less" : "Show all", onPress: () => setShowsAll(!showsAll) };
  return (
    <Section label="Understood" action={chips.length > MOST_FOLDED ? fold : undefined}>
      {[...groups].map(([pattern, group]) => (
        <View key={pattern} className={pattern > 0 ? "border-t border-line pt-3" : undefined}>
          <Chips>
            {group.map((chip, index) => (
              <TopicChip key={index} {...chip} onPick={onPick} />
            ))}
          </Chips>
        </View>
      ))}
    </Section>
  );
}
