import { findOwnAssignment } from "@crewlark/domain/assignments/assignment-state";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { DisplayStatusBadge } from "../../../components/trips/display-status-badge.component";
import { RouteBand } from "../../../components/trips/route-band.component";
import { LegsSection, NotesSection } from "../../../components/trips/trip-sections.component";
import { CoCrewSection } from "./extra/co-crew-section.component";
import { OwnAssignmentCard } from "./extra/own-assignment-card.component";
import { WhatChangedCard } from "./extra/what-changed-card.component";

export function ContractorTripLayout({ trip, onRefresh }: { trip: Trip; onRefresh: () => Promise<unknown> }) {
	const assignment = findOwnAssignment(trip);
	return (
		<ScrollBody header={<RouteBand trip={trip} badge={<DisplayStatusBadge trip={trip} />} />} onRefresh={onRefresh}>
			{assignment && <OwnAssignmentCard trip={trip} assignment={assignment} />}
			{trip.pendingChange && <WhatChangedCard trip={trip} change={trip.pendingChange} />}
			<LegsSection legs={trip.legs} before={trip.pendingChange?.before} />
			<NotesSection notes={trip.notes} />
			{trip.coCrew.length > 0 && <CoCrewSection members={trip.coCrew} />}
		</ScrollBody>
	);
}
