import "../global.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";
import { enableScreens } from "react-native-screens";

import { createApp } from "../app/createApp";
import { applyAddressOptions } from "./addressOptions";
import { Workbench } from "./panel/Workbench";
import { standIns } from "./standIns";

// The default on a phone. In a browser it keeps hidden tabs out of the keyboard's way.
enableScreens();

const { sample } = applyAddressOptions();
const app = createApp(standIns());

registerRootComponent(() => createElement(Workbench, { app, sample }));
