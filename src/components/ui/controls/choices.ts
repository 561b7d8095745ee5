import type { ReactElement } from "react";

import type { IconName } from "../Icon";

export type Choice<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactElement;
};

export type ChoiceProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};
