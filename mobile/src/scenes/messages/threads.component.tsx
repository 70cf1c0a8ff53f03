import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function ThreadsScene() {
	return <Screen header={<ScreenHeader title="Threads" />}>{null}</Screen>;
}
