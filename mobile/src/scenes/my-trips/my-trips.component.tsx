import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function MyTripsScene() {
	return <Screen header={<ScreenHeader title="MyTrips" />}>{null}</Screen>;
}
