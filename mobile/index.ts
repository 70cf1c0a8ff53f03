import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/app/app.component";
import { createPhoneDependencies } from "./src/app/phone-dependencies";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error("EXPO_PUBLIC_SERVER_URL must be set when the app is built");

const dependencies = createPhoneDependencies(serverUrl);
registerRootComponent(() => createElement(App, dependencies));
