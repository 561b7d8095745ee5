import { configure } from "@testing-library/react-native";

// The first render of a file loads much of React Native, which takes seconds on a slow machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
