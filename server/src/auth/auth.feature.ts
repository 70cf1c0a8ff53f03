import type { Feature } from "../core/feature";

export const registerAuth: Feature = () => undefined;
