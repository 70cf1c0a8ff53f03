import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function NoticeScene() {
	return <Screen header={<ScreenHeader title="Notice" />}>{null}</Screen>;
}
