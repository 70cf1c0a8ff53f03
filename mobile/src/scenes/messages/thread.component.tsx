import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function ThreadScene() {
	return <Screen header={<ScreenHeader title="Thread" />}>{null}</Screen>;
}
