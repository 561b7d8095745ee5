import type { ReactElement } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";

type Binding<Value> = { value: Value; onChange: (value: Value | null) => void; error: string | undefined };

type Props<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (binding: Binding<FieldPathValue<Values, Name>>) => ReactElement;
};

/** Ties any field to one value of a form, and shows that value's error beside it. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: Props<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}
