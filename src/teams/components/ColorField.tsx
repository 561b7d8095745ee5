import type { ReactElement } from "react";
import { View } from "react-native";

import { Field, Icon, Touchable } from "@/components/ui";
import { TEAM_COLORS } from "@/theme";

type Props = { value: string; onChange: (color: string) => void };

export function ColorField({ value, onChange }: Props): ReactElement {
  return (
    <Field label="Color">
      <View role="radiogroup" aria-label="Color" className="-m-1 flex-row flex-wrap">
        {Object.entries(TEAM_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="w-1/5 p-1"
          >
            <View
              className="h-10 items-center justify-center rounded-control"
              style={{ backgroundColor: color }}
            >
              {color === value && <Icon name="checkmark" tone="white" size={22} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
