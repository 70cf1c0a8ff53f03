import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { IconButton } from "../../components/icon-button.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function EditorFrame({ title, actions, children }: { title: string; actions?: ReactNode; children: ReactNode }) {
	const navigation = useNavigation();
	const closeButton = <IconButton icon="close" label="Close editor" onPress={() => navigation.goBack()} />;
	return (
		<Screen background="surface" header={<ScreenHeader title={title} leading={closeButton} actions={actions} />}>
			{children}
		</Screen>
	);
}
