import { createRequiredContext } from "@/lib/hooks";
import type { Team } from "@/records";

import type { Edit } from "../edits";
import type { Known } from "../grammar/phrases";
import type { Reading } from "../read";
import type { Target } from "./pickers/frame";

type Draft = {
  team: Team | undefined;
  known: Known;
  reading: Reading;
  setText: (text: string) => void;
  edit: (edits: Edit[]) => void;
  pick: (target: Target) => void;
  review: () => void;
};

/** What a keystroke changes. It goes straight to the parts that show it, so the page around them isn't drawn again. */
export const [DraftProvider, useDraft] = createRequiredContext<Draft>("Draft");
