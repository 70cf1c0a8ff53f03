import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";

export const MAX_ERROR_MESSAGE_LENGTH = 2000;

export const errorSourceSchema = z.enum(["server", "mail", "push", "app"]);
export type ErrorSource = z.infer<typeof errorSourceSchema>;

export const errorEntrySchema = z.object({
	id: idSchema,
	source: errorSourceSchema,
	message: z.string(),
	at: instantSchema,
});
export type ErrorEntry = z.infer<typeof errorEntrySchema>;

export const serverInfoSchema = z.object({
	version: z.string(),
	timeZoneDataVersion: z.string(),
	pushGatewayConfigured: z.boolean(),
});
