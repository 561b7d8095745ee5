import "../global.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createApp } from "../app/createApp";
import { applyAddressOptions } from "./addressOptions";
import { Workbench } from "./panel/Workbench";
import { standIns } from "./standIns";

const { sample } = applyAddressOptions();
const app = createApp(standIns());

registerRootComponent(() => createElement(Workbench, { app, sample }));
