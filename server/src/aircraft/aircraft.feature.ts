import type { Feature } from "../core/feature";

export const registerAircraft: Feature = () => undefined;
