import type { Feature } from "../core/feature";

export const registerTrips: Feature = () => undefined;
