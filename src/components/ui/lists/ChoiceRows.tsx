import type { ReactElement } from "react";
import { View } from "react-native";

import type { ChoiceProps } from "../controls/choices";
import { Icon } from "../Icon";
import { Row } from "./Row";
import { Rows } from "./Rows";

export function ChoiceRows<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Rows>
        {choices.map(({ value: own, label: title, ...look }, index) => (
          <Row
            {...look}
            key={index}
            role="radio"
            aria-checked={own === value}
            title={title}
            trailing={own === value ? <Icon name="checkmark-circle" tone="brand" size={22} /> : null}
            onPress={() => onChange(own)}
          />
        ))}
      </Rows>
    </View>
  );
}
