import type { ReactElement } from "react";

import { type Figure, isRate } from "../figures";
import { useOpenGames } from "../hooks";
import type { Scope } from "../scope";
import { measureSelection } from "../selection";
import { figureNote, figureText, formulaText, recordedText } from "../wording";
import { FigureRow } from "./FigureRow";
import { RowsSection } from "./RowsSection";

type Props = { label: string; scope: Scope; figures: readonly Figure[] };

/** Stats with their averages, or rates with their formulas. Each opens its games. */
export function FigureSection({ label, scope, figures }: Props): ReactElement {
  const openGames = useOpenGames();
  const { sport } = scope.career;
  function renderRow(figure: Figure): ReactElement {
    const { measure } = figure;
    const formula = isRate(measure) ? `${formulaText(measure, scope.games)}\n` : "";
    return (
      <FigureRow
        key={measure.key}
        title={measure.label}
        detail={formula + recordedText(figure, sport)}
        figure={figureText(figure)}
        note={figureNote(figure, sport)}
        onPress={() => openGames(measureSelection(scope, measure))}
      />
    );
  }
  return <RowsSection label={label} items={figures} first={4} renderRow={renderRow} />;
}
