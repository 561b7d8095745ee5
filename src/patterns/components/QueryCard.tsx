import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, Notice } from "@/components/ui";

import type { Query } from "../assembly/desk";
import type { Edit } from "../edits";
import type { Pattern } from "../pattern";
import type { Target } from "./pickers/frame";

type Props = {
  query: Query;
  patterns: readonly Pattern[];
  onEdit: (edits: Edit[]) => void;
  onPick: (target: Target) => void;
};

export function QueryCard({
  query: { text, answers, picker },
  patterns,
  onEdit,
  onPick,
}: Props): ReactElement {
  const choices = answers.map(({ label, edits }) => ({ label, onPress: () => onEdit(edits) }));
  if (picker) {
    const slotIn = ({ slots }: Pattern): number => slots.findIndex(({ part }) => part === picker.part);
    const pattern = patterns.findIndex((one) => slotIn(one) >= 0);
    const target = { topic: picker.topic, pattern, slot: slotIn(patterns[pattern] as Pattern) };
    choices.push({ label: answers.length > 0 ? "Other…" : "Choose…", onPress: () => onPick(target) });
  }
  return (
    <Notice icon="help-circle" title={text}>
      <View className="flex-row flex-wrap gap-2">
        {choices.map((choice, index) => (
          <Button
            key={index}
            small
            variant="secondary"
            {...choice}
            className={clsx("max-w-full grow", choices.length > 4 ? "min-w-[22%]" : "min-w-[47%]")}
          />
        ))}
      </View>
    </Notice>
  );
}
