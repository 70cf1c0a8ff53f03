import type { Feature } from "../core/feature";

export const registerAssignments: Feature = () => undefined;
