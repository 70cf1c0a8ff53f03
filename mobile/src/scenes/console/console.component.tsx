import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function ConsoleScene() {
	return <Screen header={<ScreenHeader title="Console" />}>{null}</Screen>;
}
