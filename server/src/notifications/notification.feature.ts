import type { Feature } from "../core/feature";

export const registerNotifications: Feature = () => undefined;
