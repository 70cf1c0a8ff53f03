import type { StackSceneProps } from "../../model/routes.model";
import { TripDetailPane } from "./trip-detail-pane.component";

export function TripDetailScene({ navigation, route }: StackSceneProps<"TripDetail">) {
	return <TripDetailPane {...route.params} onClose={() => navigation.goBack()} />;
}
