import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";

import { Band } from "./Band";
import { SchemeView } from "./SchemeView";

type Props = { children: ReactNode; className?: string };

/** A card in the band's stripes, for a screen's headline. */
export function BandCard({ children, className }: Props): ReactElement {
  return (
    <SchemeView
      scheme="dark"
      className={clsx("gap-3 overflow-hidden rounded-card border border-line p-4", className)}
    >
      <Band />
      {children}
    </SchemeView>
  );
}
