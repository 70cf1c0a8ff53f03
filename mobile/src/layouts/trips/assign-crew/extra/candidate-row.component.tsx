import type { Candidate } from "@crewlark/domain/assignments/assignment.schema";
import { describeOverlap } from "@crewlark/domain/trips/trip-overlap";
import type { TripReference } from "@crewlark/domain/trips/trip-reference.schema";
import { Avatar } from "../../../../components/avatar.component";
import { Banner } from "../../../../components/banner.component";
import { CheckboxRow } from "../../../../components/toggle-rows.component";
import { describeAvailability } from "../../../../model/candidate-list.model";
import { useClock } from "../../../../store/clock.hooks";

interface CandidateRowProps {
	candidate: Candidate;
	trip: TripReference;
	isSelected: boolean;
	onChange: (isSelected: boolean) => void;
}

export function CandidateRow({ candidate, trip, isSelected, onChange }: CandidateRowProps) {
	const { today } = useClock();
	return (
		<>
			<CheckboxRow
				leading={<Avatar name={candidate.name} />}
				title={candidate.name}
				description={describeAvailability(candidate, trip, today)}
				checked={isSelected}
				highlighted={isSelected}
				onChange={onChange}
			/>
			{candidate.overlappingTrips.length > 0 && (
				<Banner flush tone="warning" message={describeOverlap(candidate.overlappingTrips)} />
			)}
		</>
	);
}
