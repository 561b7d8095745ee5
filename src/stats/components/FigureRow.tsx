import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Row, Text } from "@/components/ui";
import { DASH } from "@/sports";

type EndProps = { figure: string; note?: string | null };

/** A number at the end of a row, with a few words under it. */
export function RowFigure({ figure, note }: EndProps): ReactElement {
  return (
    <View className="max-w-[45%] items-end">
      <Text variant="heading" tone={figure === DASH ? "muted" : "brand"} capped>
        {figure}
      </Text>
      {note ? (
        <Text variant="caption" className="text-right">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

type Props = ComponentProps<typeof Row> & EndProps & { detail?: string };

export function FigureRow({ figure, note, ...row }: Props): ReactElement {
  return <Row trailing={<RowFigure figure={figure} note={note} />} {...row} />;
}
