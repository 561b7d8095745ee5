import { clsx } from "clsx";
import type { ComponentProps, ReactElement } from "react";

import { TextBox } from "@/components/ui";
import { DASH } from "@/sports";

const SIZES = {
  score: "min-h-[68px] min-w-0 flex-1 bg-well text-[44px]",
  set: "min-h-12 min-w-0 flex-1 bg-well text-[22px]",
  clock: "min-h-11 w-[3.25rem] bg-well text-18",
  stepper: "min-h-11 w-[3.25rem] text-22",
  longStepper: "min-h-11 w-[3.25rem] text-14",
};

type Props = ComponentProps<typeof TextBox> & { size: keyof typeof SIZES };

/** A figure that shows a dash while it is unknown. Typing replaces what is there. */
export function NumberBox({ size, ...box }: Props): ReactElement {
  return (
    <TextBox
      bare
      selectTextOnFocus
      inputMode="numeric"
      enterKeyHint="done"
      placeholder={DASH}
      maxLength={3}
      maxFontSizeMultiplier={1.3}
      className={clsx(
        "rounded-control border p-0 text-center focus:border-brand",
        box.value ? "font-bold" : "font-regular",
        box.invalid ? "border-loss" : "border-transparent",
        SIZES[size],
      )}
      {...box}
    />
  );
}
