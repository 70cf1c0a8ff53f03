import type { Feature } from "../core/feature";

export const registerAirports: Feature = () => undefined;
