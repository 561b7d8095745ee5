import type { ReactElement } from "react";
import { View } from "react-native";

import { BandCard, Notice, ProgressBar, Text } from "@/components/ui";
import { dotted } from "@/lib/text";

import type { Answer } from "../ask";

const NOTICES = {
  empty: { title: "Not in your logs", icon: "document-text-outline", tint: "muted" },
  choice: { title: "Which do you mean?", icon: "help-circle", tint: "brand" },
  declined: { title: "I can't answer that", icon: "alert-circle", tint: "gold" },
} as const;

/** The characters that fit across the narrowest phone at the largest size, or in half of it at the smallest. */
const WIDEST = 7;

/** The answer's figures set large, its sentence, and how much was recorded. */
export function AnswerCard({ answer }: { answer: Answer }): ReactElement {
  const { kind, sentence, brief, figures = [], notes, progress } = answer;
  if (kind !== "answer") return <Notice {...NOTICES[kind]} message={[sentence, ...notes].join("\n")} />;
  const isWide = figures.some(({ text }) => text.length > WIDEST);
  const size = figures.length > 1 ? "title" : isWide ? "figure" : "score";
  return (
    <View role="status" aria-live="polite">
      <BandCard>
        {figures.length > 0 && (
          <View className="flex-row flex-wrap gap-x-4 gap-y-3">
            {figures.map(({ text, caption }, index) => (
              <View key={index} className={isWide ? "w-full" : "min-w-[44%] flex-1 justify-end"}>
                <Text variant="label" tone="gold">
                  {caption}
                </Text>
                <Text variant={size} maxFontSizeMultiplier={1.1}>
                  {text}
                </Text>
              </View>
            ))}
          </View>
        )}
        {(brief ?? sentence).split("\n").map((line) => (
          <Text
            key={line}
            variant={figures.length > 0 || sentence.includes("\n") ? "body" : "heading"}
            selectable
          >
            {line}
          </Text>
        ))}
        {progress !== undefined && <ProgressBar label="Progress" fraction={progress} />}
        {notes.length > 0 && <Text variant="caption">{dotted(...notes)}</Text>}
      </BandCard>
    </View>
  );
}
