import { vars } from "nativewind";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { PALETTES, type Scheme } from "@/theme";
import { SchemeContext } from "@/theme/hooks";

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

type Props = ViewProps & { scheme: Scheme };

/** Sets light or dark for everything inside it. Whatever lies on the band is dark in either appearance. */
export function SchemeView({ scheme, style, ...rest }: Props): ReactElement {
  // NativeWind pushes classes into the style array, so each render needs a new one.
  "use no memo";
  return (
    <SchemeContext value={scheme}>
      <View style={[VARIABLES[scheme], style]} {...rest} />
    </SchemeContext>
  );
}
