import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function TripHistoryScene() {
	return <Screen header={<ScreenHeader title="TripHistory" />}>{null}</Screen>;
}
