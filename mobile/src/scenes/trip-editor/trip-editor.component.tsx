import { coverRemainingLegs, duplicateTrip } from "@crewlark/domain/trips/quick-entry";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useState } from "react";
import { EmptyState } from "../../components/states/empty-state.component";
import { QueryView } from "../../components/states/query-view.component";
import type { StackSceneProps, TripEditorParams } from "../../model/routes.model";
import {
	createBlankValues,
	createTemplateValues,
	toTripFormValues,
	type TripFormValues,
} from "../../model/trip-form.model";
import { useClock } from "../../store/clock.hooks";
import { useTrip } from "../../store/trips/trip.hooks";
import { EditorFrame } from "./editor-frame.component";
import { TripFormScreen } from "./trip-form-screen.component";

type SourceParams = Exclude<TripEditorParams, { mode: "create" }>;

const TITLE_BY_MODE = {
	create: "New trip",
	edit: "Edit trip",
	duplicate: "Duplicate trip",
	cover: "Cover remaining legs",
};

export function TripEditorScene({ route: { params } }: StackSceneProps<"TripEditor">) {
	if (params.mode === "create") {
		return <TripFormScreen title={TITLE_BY_MODE.create} initialValues={createBlankValues(params.date)} />;
	}
	return <SourceTripLoader params={params} />;
}

function SourceTripLoader({ params }: { params: SourceParams }) {
	const query = useTrip(params.tripId);
	if (query.data) return <PrefilledEditor params={params} sourceTrip={query.data} />;
	return (
		<EditorFrame title={TITLE_BY_MODE[params.mode]}>
			<QueryView query={query}>{() => null}</QueryView>
		</EditorFrame>
	);
}

function PrefilledEditor({ params, sourceTrip }: { params: SourceParams; sourceTrip: Trip }) {
	const { now } = useClock();
	const [initialValues] = useState(() => createInitialValues(params, sourceTrip, now));
	const title = TITLE_BY_MODE[params.mode];
	if (!initialValues) {
		return (
			<EditorFrame title={title}>
				<EmptyState
					icon="airplane-outline"
					title="No legs to cover"
					description={`Every leg of ${sourceTrip.code} has already left.`}
				/>
			</EditorFrame>
		);
	}
	return (
		<TripFormScreen
			title={title}
			initialValues={initialValues}
			trip={params.mode === "edit" ? sourceTrip : undefined}
			coveredTripId={params.mode === "cover" ? sourceTrip.id : undefined}
		/>
	);
}

function createInitialValues(params: SourceParams, sourceTrip: Trip, now: Date): TripFormValues | null {
	if (params.mode === "edit") return toTripFormValues(sourceTrip);
	const template =
		params.mode === "duplicate" ? duplicateTrip(sourceTrip, params.date) : coverRemainingLegs(sourceTrip, now);
	return template && createTemplateValues(template, sourceTrip);
}
