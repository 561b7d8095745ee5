import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Band, Crest, Icon, SchemeView, Text, Touchable } from "@/components/ui";
import type { Choice, GlanceGame, Snapshot } from "@/glance";
import { BUTTON_LABELS } from "@/reminders";

export type SurfaceProps = {
  game: GlanceGame | undefined;
  empty: Snapshot["empty"];
  onChoose: (value: Choice["value"]) => void;
};

export const SYMBOLS = { unknown: "time-outline", in: "checkmark", out: "close" } as const;

function Side({ name, color }: GlanceGame["us"]): ReactElement {
  return (
    <View className="flex-1 items-center gap-1">
      <Crest name={name} color={color} size={42} />
      <Text variant="caption" weight="semibold" tone="ink" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

function Details({ game, small }: { game: GlanceGame; small: boolean }): ReactElement {
  return (
    <Touchable
      label={game.answers[game.availability]}
      role="link"
      onPress={() => location.assign(game.link.replace("laceup://", "/"))}
      className="flex-1 flex-row items-center gap-1"
    >
      {!small && <Side {...game.us} />}
      <View className={small ? "flex-1" : "w-[116px] items-center"}>
        <Text variant="caption" weight="bold" tone="gold" numberOfLines={1}>
          {game.day.toUpperCase()}
        </Text>
        <Text variant={game.time.length > 10 ? "strong" : "headline"} weight="bold" numberOfLines={1}>
          {game.time}
        </Text>
        {small && (
          <Text variant="detail" weight="semibold" tone="ink" numberOfLines={1}>
            {game.versus}
          </Text>
        )}
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={small ? 1 : 2}
          className={clsx(!small && "text-center")}
        >
          {small ? game.us.name : game.venue}
        </Text>
      </View>
      {!small && <Side {...game.them} />}
    </Touchable>
  );
}

export function Widget({
  game,
  empty,
  onChoose,
  small = false,
}: SurfaceProps & { small?: boolean }): ReactElement {
  return (
    <SchemeView
      scheme="dark"
      role="group"
      aria-label={small ? "Small widget" : "Medium widget"}
      className={clsx(
        "h-[164px] justify-center gap-1 overflow-hidden rounded-card border border-line p-3",
        small && "w-[164px]",
      )}
    >
      <Band />
      {game ? (
        <>
          <Details game={game} small={small} />
          <View role="radiogroup" aria-label="In or Out" className="flex-row gap-1.5">
            {(["in", "out"] as const).map((value) => {
              const chosen = game.availability === value;
              return (
                <Touchable
                  key={value}
                  role="radio"
                  aria-checked={chosen}
                  label={BUTTON_LABELS[value]}
                  onPress={() => onChoose(value)}
                  className={clsx(
                    "h-11 flex-1 flex-row items-center justify-center gap-1 rounded-control",
                    chosen ? "bg-brand" : "bg-band-button",
                  )}
                >
                  {chosen && <Icon name={SYMBOLS[value]} size={15} tone="on-brand" />}
                  <Text variant="detail" weight="semibold" tone={chosen ? "on-brand" : "ink"}>
                    {BUTTON_LABELS[value]}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </>
      ) : (
        <>
          <Text variant="caption" weight="bold" tone="gold">
            LACEUP
          </Text>
          <Text variant="heading">{empty.title}</Text>
          <Text variant="caption" weight="semibold">
            {empty.detail}
          </Text>
        </>
      )}
    </SchemeView>
  );
}
