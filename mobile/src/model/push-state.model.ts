import type { DeviceTokenInput } from "@crewlark/domain/notifications/device-token.schema";

/** `undetermined`: the system prompt can be shown. `provisional`: iOS delivers without a sound or a banner. */
export type PushPermission = "granted" | "provisional" | "undetermined" | "denied";

export type PushRegistration =
	| { status: "registered"; deviceToken: DeviceTokenInput }
	| { status: "pending" | "no_permission" | "no_token" | "failed" };

const PERMISSION_LABELS: Record<PushPermission, string> = {
	granted: "Allowed",
	provisional: "Delivered quietly",
	undetermined: "Not allowed yet",
	denied: "Off in system settings",
};

const REGISTRATION_LABELS = {
	pending: "Registering…",
	no_permission: "None without permission",
	no_token: "None on this device",
	failed: "Registration failed",
};

const PLATFORM_LABELS = { ios: "APNs", android: "FCM" };
const VISIBLE_TOKEN_LENGTH = 6;

export function isPushAllowed(permission: PushPermission): boolean {
	return permission === "granted" || permission === "provisional";
}

export function formatPermission(permission: PushPermission | undefined): string {
	return permission ? PERMISSION_LABELS[permission] : "Checking…";
}

/** "Registered · APNs …9f3c1a" */
export function formatRegistration(registration: PushRegistration): string {
	if (registration.status !== "registered") return REGISTRATION_LABELS[registration.status];
	const { platform, token } = registration.deviceToken;
	return `Registered · ${PLATFORM_LABELS[platform]} …${token.slice(-VISIBLE_TOKEN_LENGTH)}`;
}

export interface PushProblem {
	title: string;
	description: string;
	/** What the user can do about it. */
	action: "open_settings" | "request_permission" | null;
}

interface PushConditions {
	permission: PushPermission | undefined;
	registration: PushRegistration;
	isGatewayConfigured: boolean | undefined;
}

const PROBLEM_BY_PERMISSION: Partial<Record<PushPermission, PushProblem>> = {
	denied: {
		title: "Notifications are off in system settings",
		description: "This device can’t alert you while Crewlark is closed, not even to a cancellation.",
		action: "open_settings",
	},
	undetermined: {
		title: "Notifications aren’t on yet",
		description: "This device can’t alert you while Crewlark is closed, not even to a cancellation.",
		action: "request_permission",
	},
	provisional: {
		title: "Notifications arrive silently",
		description: "Allow sounds and banners so that you don’t miss a cancellation.",
		action: "open_settings",
	},
};

const NO_GATEWAY_PROBLEM: PushProblem = {
	title: "Push notifications are not set up on this server",
	description: "Trip updates come by e-mail instead, and as banners while Crewlark is open.",
	action: null,
};

const NO_TOKEN_PROBLEM: PushProblem = {
	title: "This device couldn’t register for push notifications",
	description: "Keep “E-mail me what I miss” on to get trip updates while Crewlark is closed.",
	action: null,
};

/** Everything that keeps a push from alerting the user on this device. */
export function listPushProblems({ permission, registration, isGatewayConfigured }: PushConditions): PushProblem[] {
	const permissionProblem = permission && PROBLEM_BY_PERMISSION[permission];
	const problems = permissionProblem ? [permissionProblem] : [];
	if (isGatewayConfigured === false) problems.push(NO_GATEWAY_PROBLEM);
	else if (registration.status === "no_token") problems.push(NO_TOKEN_PROBLEM);
	return problems;
}
