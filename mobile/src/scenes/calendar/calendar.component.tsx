import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function CalendarScene() {
	return <Screen header={<ScreenHeader title="Calendar" />}>{null}</Screen>;
}
