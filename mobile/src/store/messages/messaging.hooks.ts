import { createRequiredContext } from "../required-context";
import type { Messaging } from "./messaging";

export const [MessagingContext, useMessaging] = createRequiredContext<Messaging>("MessagingContext");
