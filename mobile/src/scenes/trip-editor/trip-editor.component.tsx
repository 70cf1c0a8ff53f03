import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function TripEditorScene() {
	return <Screen header={<ScreenHeader title="TripEditor" />}>{null}</Screen>;
}
