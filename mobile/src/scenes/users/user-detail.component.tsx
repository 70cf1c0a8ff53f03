import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function UserDetailScene() {
	return <Screen header={<ScreenHeader title="UserDetail" />}>{null}</Screen>;
}
