import type { StackSceneProps } from "../../model/routes.model";
import { UserDetailPane } from "./user-detail-pane.component";

export function UserDetailScene({ route, navigation }: StackSceneProps<"UserDetail">) {
	const { userId } = route.params;
	return <UserDetailPane key={userId} userId={userId} onClose={() => navigation.goBack()} />;
}
