import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { Avatar } from "../../../../components/avatar.component";
import { Card } from "../../../../components/card.component";
import { ChangeTint } from "../../../../components/change-tint.component";
import { ListRow } from "../../../../components/list-row.component";
import { describeOwnAssignment, explainOwnAssignment } from "../../../../model/my-trips.model";
import { useClock } from "../../../../store/clock.hooks";

export function OwnAssignmentCard({ trip, assignment }: { trip: Trip; assignment: Assignment }) {
	const { now } = useClock();
	return (
		<Card>
			<ListRow
				leading={<Avatar name={assignment.userName} size={28} />}
				title={describeOwnAssignment(trip, assignment, now)}
				description={explainOwnAssignment(trip, assignment, now)}
			/>
			<ChangeTint entityId={assignment.id} />
		</Card>
	);
}
