import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function InboxScene() {
	return <Screen header={<ScreenHeader title="Inbox" />}>{null}</Screen>;
}
