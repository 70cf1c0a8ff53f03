import { DELETED_USER_NAME } from "@crewlark/domain/users/user.schema";
import { CardGroup } from "../card.component";
import { ListRow } from "../list-row.component";

/** The data that an account deletion erases and retains. */
export function DeletionSummary() {
	return (
		<CardGroup>
			<ListRow
				destructive
				icon="trash-outline"
				title="What goes"
				description="Name, e-mail, phone, devices, notification settings, inbox, decline reasons, open offers and seats on future trips."
			/>
			<ListRow
				icon="archive-outline"
				title="What stays"
				description={`Messages and past trips, under the name “${DELETED_USER_NAME}”, and pushes and e-mails that were already delivered.`}
			/>
		</CardGroup>
	);
}
