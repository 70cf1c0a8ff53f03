import { formatDateRange, formatDateTimeWithZone, formatTimeWithZone } from "../time/time-format";
import { getDeparture, hasTimeChanged, listCrewChanges, type TripChange } from "../trips/trip-change";
import { formatChangesAsText, summarizeChanges } from "../trips/trip-change-wording";
import { CREW_TYPE_LABELS } from "../users/user.schema";
import type { NoticeKind } from "./notice-kind";
import type { NoticeContent } from "./notice.schema";
import type { MergedNotice } from "./plan-deliveries";

/** A code point takes at most 6 bytes in JSON, so these limits keep a push payload under 4,096 bytes. */
const MAX_TITLE_LENGTH = 150;
const MAX_BODY_LENGTH = 400;
const MAX_ROUTE_AIRPORT_COUNT = 5;

/** What losing a trip means for the contractor. */
export const CREW_CONSEQUENCES: Partial<Record<NoticeKind, string>> = {
	cancellation: "Don’t report for this trip. It has been taken off your calendar.",
	removal: "Don’t report for this trip. You are no longer on its crew.",
	offer_withdrawal: "This seat is no longer on offer. There is nothing to answer.",
};

const MAIL_PROMPTS: Partial<Record<NoticeKind, string>> = {
	offer: "Open Crewlark to accept or decline.",
	change: "Open Crewlark to review the change.",
	decline: "Open Crewlark to check the crew.",
};
const MAIL_FOOTER = "You get this e-mail because “E-mail me what I miss” is on in Crewlark’s notification settings.";

export interface NoticeText {
	title: string;
	body: string;
}

/** The single-line title and body of a push, a banner or an inbox row. */
export function formatNotice(merged: MergedNotice): NoticeText {
	const title = `${merged.primary.isReminder ? "Reminder: " : ""}${formatTitle(merged)}`;
	return { title: truncateLine(title, MAX_TITLE_LENGTH), body: truncateLine(formatBody(merged), MAX_BODY_LENGTH) };
}

export function formatNoticeMail(merged: MergedNotice): { subject: string; text: string } {
	const { primary } = merged;
	const { title } = formatNotice(merged);
	const paragraphs = [
		title,
		formatNoticeTrip(primary),
		formatMailDetails(merged),
		MAIL_PROMPTS[primary.kind],
		MAIL_FOOTER,
	];
	return { subject: title, text: paragraphs.filter(Boolean).join("\n\n") };
}

/** "KTEB → EGGW · Mon 10 – Wed 12 May · Pilot · Departs 09:00 EDT". Empty for a notice without a trip. */
function formatNoticeTrip({ kind, trip, crewType, createdAt }: NoticeContent): string {
	if (!trip) return "";
	const route =
		trip.route.length > MAX_ROUTE_AIRPORT_COUNT ? [trip.route[0], trip.route[1], "…", trip.route.at(-1)] : trip.route;
	const parts = [route.join(" → "), formatDateRange(trip.startDate, trip.endDate, { currentDate: createdAt })];
	if (kind === "offer" && crewType) {
		parts.push(CREW_TYPE_LABELS[crewType], `Departs ${formatTimeWithZone(trip.startAt, trip.startTz)}`);
	}
	return parts.join(" · ");
}

function formatTitle({ primary: { kind, trip, actorName, isReminder }, notices }: MergedNotice): string {
	const code = trip?.code ?? "";
	switch (kind) {
		case "offer":
			return isReminder ? `${code} needs your answer` : `New assignment: ${code}`;
		case "change":
			return `${code} changed`;
		case "cancellation":
			return `${code} is cancelled`;
		case "removal":
			return `You were removed from ${code}`;
		case "offer_withdrawal":
			return `Offer withdrawn: ${code}`;
		case "acceptance":
		case "decline":
			return notices.length > 1
				? `${notices.length} responses to ${code}`
				: `${actorName} ${getResponseVerb(kind)} ${code}`;
		case "message":
			return notices.length > 1 ? `${notices.length} new messages` : actorName;
		case "test":
			return "Test notification";
	}
}

function formatBody({ primary, notices }: MergedNotice): string {
	switch (primary.kind) {
		case "change": {
			const changes = listNoticeChanges(primary);
			return [summarizeChanges(changes), formatNewDeparture(changes), formatNoticeTrip(primary)]
				.filter(Boolean)
				.join(" · ");
		}
		case "acceptance":
		case "decline":
			if (notices.length > 1) return listResponses(notices).join(" · ");
			return primary.declineReason
				? `“${primary.declineReason}” · ${formatNoticeTrip(primary)}`
				: formatNoticeTrip(primary);
		case "message":
			return `${notices.length > 1 ? `${primary.actorName}: ` : ""}${primary.messageBody ?? ""}`;
		case "test":
			return "Notifications from Crewlark reach you here.";
		default:
			return formatNoticeTrip(primary);
	}
}

/** "Now departs KTEB Mon 10 May 10:30 EDT", for the first leg whose departure moved. Empty when none did. */
function formatNewDeparture(changes: TripChange[]): string {
	for (const change of changes) {
		if (change.kind !== "leg_retimed" && change.kind !== "leg_rerouted") continue;
		const departure = getDeparture(change.after);
		if (hasTimeChanged(getDeparture(change.before), departure)) {
			return `Now departs ${departure.code} ${formatDateTimeWithZone(departure.instant, departure.timeZone)}`;
		}
	}
	return "";
}

function formatMailDetails(merged: MergedNotice): string {
	switch (merged.primary.kind) {
		case "change":
			return formatChangesAsText(listNoticeChanges(merged.primary));
		case "acceptance":
		case "decline":
			return listResponses(merged.notices).join("\n");
		case "test":
			return formatBody(merged);
		default:
			// Admins, who have no crew type, also get cancellations.
			return (merged.primary.crewType && CREW_CONSEQUENCES[merged.primary.kind]) ?? "";
	}
}

function listNoticeChanges({ change }: NoticeContent) {
	return change ? listCrewChanges(change.before, change.after) : [];
}

/** Declines come first, so that truncation never hides one behind acceptances. */
function listResponses(notices: NoticeContent[]): string[] {
	const declines = notices.filter(({ kind }) => kind === "decline");
	const acceptances = notices.filter(({ kind }) => kind === "acceptance");
	return [...declines, ...acceptances].map(({ kind, actorName, declineReason }) => {
		const response = `${actorName} ${getResponseVerb(kind)}`;
		return declineReason ? `${response}: “${declineReason}”` : response;
	});
}

function getResponseVerb(kind: NoticeKind): string {
	return kind === "acceptance" ? "accepted" : "declined";
}

function truncateLine(text: string, maxLength: number): string {
	const line = text.replace(/\s+/g, " ").trim();
	const codePoints = Array.from(line);
	return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join("")}…` : line;
}
