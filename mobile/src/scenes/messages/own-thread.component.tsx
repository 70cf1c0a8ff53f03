import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function OwnThreadScene() {
	return <Screen header={<ScreenHeader title="OwnThread" />}>{null}</Screen>;
}
