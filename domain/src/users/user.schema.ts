import { z } from "zod";
import { createRequiredLineSchema, idSchema, instantSchema } from "../api/common.schema";

export const ROLES = ["admin", "contractor", "developer"] as const;
export const roleSchema = z.enum(ROLES, "Choose a role.");
export type Role = z.infer<typeof roleSchema>;

/** The roles that read every trip and every user. */
export const STAFF_ROLES = ["admin", "developer"] as const;

export const CREW_TYPES = ["pilot", "flight_attendant", "mechanic", "manager"] as const;
export const crewTypeSchema = z.enum(CREW_TYPES, "Choose a crew type.");
export type CrewType = z.infer<typeof crewTypeSchema>;

export const ROLE_LABELS: Record<Role, string> = { admin: "Admin", contractor: "Contractor", developer: "Developer" };

export const CREW_TYPE_LABELS: Record<CrewType, string> = {
	pilot: "Pilot",
	flight_attendant: "Flight attendant",
	mechanic: "Mechanic",
	manager: "Manager",
};

/** Replaces `name` when an account deletion is completed. */
export const DELETED_USER_NAME = "Former user";

export const emailSchema = z
	.string("Enter an e-mail address.")
	.trim()
	.toLowerCase()
	.max(254, "That e-mail address is too long.")
	.pipe(z.email("Enter an e-mail address such as name@example.com."));

export const userNameSchema = createRequiredLineSchema(100, "Enter a name.");

/** Normalises to digits with an optional leading `+`. Blank input becomes null. */
export const phoneSchema = z
	.string()
	.overwrite((phone) => phone.replace(/^(\s*\+\d+\s*)\(0\)/, "$1").replace(/[\s()./\u2010-\u2015\u202a-\u202e-]/g, ""))
	.regex(/^(\+?\d{6,15})?$/, "Enter a phone number of 6 to 15 digits, such as +1 201 555 0142.")
	.transform((phone) => phone || null)
	.nullable();

export const userSchema = z.object({
	id: idSchema,
	/** Null after the account is deleted. */
	email: z.string().nullable(),
	name: z.string(),
	phone: z.string().nullable(),
	role: roleSchema,
	crewType: crewTypeSchema.nullable(),
	active: z.boolean(),
	createdAt: instantSchema,
	lastSignInAt: instantSchema.nullable(),
	deletionRequestedAt: instantSchema.nullable(),
	deletedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const profileInputSchema = z.object({ name: userNameSchema, phone: phoneSchema }).partial();

const accountFieldsSchema = z.object({
	email: emailSchema,
	name: userNameSchema,
	phone: phoneSchema.optional(),
	role: roleSchema,
	crewType: crewTypeSchema.nullish(),
});

export const invitationInputSchema = accountFieldsSchema.refine(
	(user) => user.role !== "contractor" || Boolean(user.crewType),
	{ path: ["crewType"], error: "Choose a crew type." },
);

export const userUpdateInputSchema = accountFieldsSchema.partial();
