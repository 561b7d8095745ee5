import { StackActions, useNavigation } from "@react-navigation/native";

import type { Selection } from "./selection";

/** Opens the games behind a figure, over any such list that is open already. */
export function useOpenGames(): (selection: Selection) => void {
  const navigation = useNavigation();
  return (selection) => navigation.dispatch(StackActions.push("StatGames", selection));
}
