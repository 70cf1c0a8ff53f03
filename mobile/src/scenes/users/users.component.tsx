import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function UsersScene() {
	return <Screen header={<ScreenHeader title="Users" />}>{null}</Screen>;
}
