import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function TripDetailScene() {
	return <Screen header={<ScreenHeader title="TripDetail" />}>{null}</Screen>;
}
