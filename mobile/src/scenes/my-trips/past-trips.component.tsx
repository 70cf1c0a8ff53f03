import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function PastTripsScene() {
	return <Screen header={<ScreenHeader title="PastTrips" />}>{null}</Screen>;
}
