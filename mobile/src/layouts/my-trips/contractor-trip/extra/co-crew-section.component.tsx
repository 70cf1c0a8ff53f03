import type { CoCrewMember } from "@crewlark/domain/assignments/assignment.schema";
import { CREW_TYPE_LABELS } from "@crewlark/domain/users/user.schema";
import { Avatar } from "../../../../components/avatar.component";
import { CardGroup } from "../../../../components/card.component";
import { ListRow } from "../../../../components/list-row.component";
import { DetailSection } from "../../../../components/trips/trip-sections.component";

export function CoCrewSection({ members }: { members: CoCrewMember[] }) {
	return (
		<DetailSection title="Crew with you">
			<CardGroup>
				{members.map(({ name, crewType, state }, index) => (
					<ListRow
						key={index}
						leading={<Avatar name={name} />}
						title={name}
						description={
							state === "offered" ? `${CREW_TYPE_LABELS[crewType]} · awaiting reply` : CREW_TYPE_LABELS[crewType]
						}
					/>
				))}
			</CardGroup>
		</DetailSection>
	);
}
