import { isDeepStrictEqual } from "node:util";
import { checkHasSeat, checkRequirementEdit, listDroppedOffers } from "@crewlark/domain/trips/requirement-edits";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkEdit, checkVersion } from "@crewlark/domain/trips/trip-actions";
import { toTripSnapshot } from "@crewlark/domain/trips/trip-content";
import { checkEditOverlaps, listNewOverlaps } from "@crewlark/domain/trips/trip-overlap";
import { writeAuditEntries } from "../audit/write-audit-entries";
import { withdrawAssignments } from "../assignments/withdraw-assignments";
import type { RouteRequest } from "../http/router";
import { createTripNotices } from "../notifications/create-notices";
import { resolveAircraft } from "./trip-aircraft";
import { createTripAuditEntry, requireTrip, type TripCommand } from "./trip-command";
import { recordRevision } from "./trip-revisions";
import { computeLegColumns, parseLegs, replaceLegs, replaceRequirements, writeTripVersion } from "./trip-rows";

/** A save that changes nothing keeps the version. */
export async function updateTrip(command: TripCommand, input: RouteRequest<"updateTrip">["body"]): Promise<void> {
	const { transaction, trip, now } = command;
	const isDraft = trip.status === "draft";
	const isPublishing = isDraft && input.publish;

	assertAllowed(checkVersion(trip, input.version) ?? checkEdit(trip, now));
	const legs = parseLegs(input.legs, trip.legs);
	assertAllowed(checkRequirementEdit(trip.requirements, input.requirements));
	if (!isDraft || isPublishing) assertAllowed(checkHasSeat(input.requirements));
	const aircraft = await resolveAircraft(command, input.aircraft, trip.aircraftId);

	const before = toTripSnapshot(trip);
	const after = toTripSnapshot({ ...input, code: input.code || trip.code, aircraft, legs, notes: input.notes || null });
	const isEdited = !isDeepStrictEqual(before, after);
	if (!isEdited && !isPublishing) return;

	await writeTripVersion(command, {
		...computeLegColumns(legs),
		code: after.code,
		aircraftId: aircraft.id,
		notes: after.notes,
		status: isPublishing ? "published" : trip.status,
	});
	const hasLegChange = !isDeepStrictEqual(before.legs, after.legs);
	if (hasLegChange) await replaceLegs(transaction, trip.id, legs);
	if (!isDeepStrictEqual(before.requirements, after.requirements)) {
		await replaceRequirements(transaction, trip.id, after.requirements);
	}
	await writeAuditEntries(transaction, [
		...(isEdited ? [{ ...createTripAuditEntry(command, "trip.updated"), tripVersion: trip.version + 1 }] : []),
		...(isPublishing ? [createTripAuditEntry(command, "trip.published")] : []),
	]);
	if (isDraft) return;

	if (hasLegChange) await resolveNewOverlaps(command, input.overrideOverlap);
	await withdrawAssignments(command, listDroppedOffers(trip.assignments, after.requirements));
	await recordRevision(command, before, after);
	await createTripNotices(transaction, { kind: "change", tripId: trip.id, before, after, now });
}

/** Rejects a written edit that makes accepted crew overlap another trip, or logs the admin's override. */
async function resolveNewOverlaps(command: TripCommand, overrideOverlap: boolean): Promise<void> {
	const { transaction, actor, trip } = command;
	const overlaps = listNewOverlaps(trip, await requireTrip(transaction, trip.id, actor.role));
	if (!overrideOverlap) assertAllowed(checkEditOverlaps(overlaps));
	await writeAuditEntries(
		transaction,
		overlaps.map(({ userId }) => ({
			...createTripAuditEntry(command, "trip.overlap_overridden"),
			subjectUserId: userId,
		})),
	);
}
