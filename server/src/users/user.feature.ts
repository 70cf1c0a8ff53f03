import type { Feature } from "../core/feature";

export const registerUsers: Feature = () => undefined;
