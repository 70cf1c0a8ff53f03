import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";

const MAX_TOKEN_LENGTH = 2048;

export const deviceTokenInputSchema = z.object({
	token: z
		.string("A device token is required.")
		.trim()
		.min(1, "A device token is required.")
		.max(MAX_TOKEN_LENGTH, "That device token is too long.")
		.regex(/^[!-~]+$/, "That device token is not valid."),
	platform: z.enum(["ios", "android"], "The platform must be ios or android."),
});
export type DeviceTokenInput = z.infer<typeof deviceTokenInputSchema>;

export const deviceTokenSchema = deviceTokenInputSchema.extend({
	id: idSchema,
	userId: idSchema,
	updatedAt: instantSchema,
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
