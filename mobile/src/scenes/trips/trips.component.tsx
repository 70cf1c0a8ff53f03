import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function TripsScene() {
	return <Screen header={<ScreenHeader title="Trips" />}>{null}</Screen>;
}
