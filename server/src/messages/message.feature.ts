import type { Feature } from "../core/feature";

export const registerMessages: Feature = () => undefined;
