import type { StackSceneProps } from "../../model/routes.model";
import { getTargetId } from "../../store/messages/thread.hooks";
import { useSession } from "../../store/session/session.hooks";
import { AdminThreadPane } from "./admin-thread-pane.component";
import { OwnThreadPane } from "./own-thread.component";

export function ThreadScene({ route: { params }, navigation }: StackSceneProps<"Thread">) {
	const { role } = useSession().user;
	const tripCode = "tripCode" in params ? params.tripCode : undefined;
	return role === "contractor" ? (
		<OwnThreadPane tripCode={tripCode} onBack={() => navigation.goBack()} />
	) : (
		<AdminThreadPane
			key={getTargetId(params)}
			target={params}
			tripCode={tripCode}
			onClose={() => navigation.goBack()}
		/>
	);
}
