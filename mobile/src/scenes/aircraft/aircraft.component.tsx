import type { Aircraft } from "@crewlark/domain/aircraft/aircraft.schema";
import { useState } from "react";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { AircraftListLayout } from "../../layouts/aircraft/aircraft-list";
import { EditAircraftSheet } from "../../layouts/aircraft/aircraft-list/extra/edit-aircraft-sheet.component";
import type { StackSceneProps } from "../../model/routes.model";
import { useAircraftList } from "../../store/aircraft/aircraft.hooks";

export function AircraftScene({ navigation }: StackSceneProps<"Aircraft">) {
	const query = useAircraftList();
	const [editedAircraft, setEditedAircraft] = useState<Aircraft | null>(null);
	return (
		<Screen header={<ScreenHeader title="Aircraft" onBack={() => navigation.goBack()} />} background="surface">
			<AircraftListLayout query={query} onSelect={setEditedAircraft} />
			{editedAircraft && <EditAircraftSheet aircraft={editedAircraft} onClose={() => setEditedAircraft(null)} />}
		</Screen>
	);
}
