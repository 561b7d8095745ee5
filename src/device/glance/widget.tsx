// The library calls these components as plain functions, outside React, where the compiler's cache would throw.
"use no memo";

import type { ReactElement } from "react";
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";

import type { Choice, GlanceGame, Snapshot } from "@/glance";
import { BUTTON_LABELS } from "@/reminders";
import { type ColorName, PALETTES } from "@/theme";

/** What a button hands back. It names the game that was drawn, whichever is next by then. */
export type Tap = Pick<GlanceGame, "id" | "endAt" | "chosenAt"> & Pick<Choice, "value">;

type Size = { width: number; height: number };
type GameProps = { game: GlanceGame };

const COLORS = PALETTES.dark as Record<ColorName, HexColor>;
const SCOREBOARD_FROM_WIDTH = 280;
const MARKS = { in: "✓", out: "✕" };
const FILL = { width: "match_parent", height: "match_parent" } as const;
const CENTRED: FlexWidgetStyle = { alignItems: "center", justifyContent: "center" };
/** Android shares out only the space that is left, so a part that flexes starts from nothing. */
const SHARE_OF_ROW: FlexWidgetStyle = { flex: 1, width: 0 };
const ABOVE_BUTTONS: FlexWidgetStyle = { flex: 1, height: 0, width: "match_parent" };

type LineProps = {
  text: string;
  size: number;
  tone?: ColorName;
  bold?: boolean;
  lines?: number;
  align?: "left" | "center";
};

function Line({ text, size, tone = "ink", bold = false, lines = 1, align }: LineProps): ReactElement {
  const fontFamily = bold ? "OpenSans_700Bold" : "OpenSans_600SemiBold";
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontFamily, color: COLORS[tone], textAlign: align }}
    />
  );
}

function Stripes({ width, height }: Size): ReactElement {
  let path = "";
  for (let x = -height; x < width; x += 28) path += `M${x} 0l${height} ${height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><path d="${path}" stroke="${COLORS["gold-fill"]}" stroke-opacity="0.09" stroke-width="2"/></svg>`;
  return <SvgWidget svg={svg} style={FILL} />;
}

function Side({ name, initials, color }: GlanceGame["us"]): ReactElement {
  return (
    <FlexWidget style={{ ...SHARE_OF_ROW, ...CENTRED }}>
      <FlexWidget
        style={{
          ...CENTRED,
          width: 42,
          height: 42,
          marginBottom: 4,
          borderRadius: 14,
          backgroundColor: color as HexColor,
        }}
      >
        <Line text={initials} size={15} tone="white" bold />
      </FlexWidget>
      <Line text={name} size={12} />
    </FlexWidget>
  );
}

function Scoreboard({ game }: GameProps): ReactElement {
  return (
    <FlexWidget style={{ ...ABOVE_BUTTONS, ...CENTRED, flexDirection: "row", flexGap: 4 }}>
      <Side {...game.us} />
      <FlexWidget style={{ ...CENTRED, width: 116 }}>
        <Line text={game.day.toUpperCase()} size={12} tone="gold" bold />
        <Time game={game} />
        <Line text={game.venue} size={12} tone="muted" lines={2} align="center" />
      </FlexWidget>
      <Side {...game.them} />
    </FlexWidget>
  );
}

/** A time that names its zone needs smaller figures. */
function Time({ game }: GameProps): ReactElement {
  return <Line text={game.time} size={game.time.length > 10 ? 15 : 22} bold />;
}

function Summary({ game }: GameProps): ReactElement {
  return (
    <FlexWidget style={{ ...ABOVE_BUTTONS, justifyContent: "center" }}>
      <Line text={game.day.toUpperCase()} size={12} tone="gold" bold />
      <Time game={game} />
      <Line text={game.versus} size={14} />
      <Line text={game.us.name} size={12} tone="muted" />
    </FlexWidget>
  );
}

function ChoiceButton({ game, value }: GameProps & Pick<Choice, "value">): ReactElement {
  const chosen = game.availability === value;
  const label = BUTTON_LABELS[value];
  const tap: Tap = { id: game.id, endAt: game.endAt, chosenAt: game.chosenAt, value };
  const backgroundColor = COLORS[chosen ? "brand" : "band-button"];
  return (
    <FlexWidget
      clickAction="CHOOSE"
      clickActionData={tap}
      accessibilityLabel={chosen ? `${label}, selected` : label}
      style={{ ...SHARE_OF_ROW, ...CENTRED, height: 44, borderRadius: 13, backgroundColor }}
    >
      <Line text={chosen ? `${MARKS[value]} ${label}` : label} size={14} tone={chosen ? "on-brand" : "ink"} />
    </FlexWidget>
  );
}

export function drawWidget({ games: [game], empty }: Omit<Snapshot, "applied">, size: Size): ReactElement {
  const Details = size.width >= SCOREBOARD_FROM_WIDTH ? Scoreboard : Summary;
  return (
    <OverlapWidget
      clickAction={game ? "OPEN_URI" : "OPEN_APP"}
      clickActionData={game && { uri: game.link }}
      accessibilityLabel={game ? game.answers[game.availability] : `${empty.title} ${empty.detail}`}
      style={{ ...FILL, borderRadius: 22, overflow: "hidden", backgroundColor: COLORS.band }}
    >
      <Stripes width={size.width} height={size.height} />
      {game ? (
        <FlexWidget style={{ ...FILL, padding: 12 }}>
          <Details game={game} />
          <FlexWidget style={{ width: "match_parent", flexDirection: "row", flexGap: 6 }}>
            <ChoiceButton game={game} value="in" />
            <ChoiceButton game={game} value="out" />
          </FlexWidget>
        </FlexWidget>
      ) : (
        <FlexWidget style={{ ...FILL, padding: 12, justifyContent: "center", flexGap: 4 }}>
          <Line text="LACEUP" size={12} tone="gold" bold />
          <Line text={empty.title} size={18} lines={2} bold />
          <Line text={empty.detail} size={12} lines={2} tone="muted" />
        </FlexWidget>
      )}
    </OverlapWidget>
  );
}
