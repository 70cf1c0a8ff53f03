import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView } from "../../components/screen/split-view.component";
import { SegmentedControl } from "../../components/segmented-control.component";
import { useWindowLayout } from "../../components/theme.hooks";
import { AuditLogLayout } from "../../layouts/console/audit-log";
import { AuditFilterBar, type AuditFilters } from "../../layouts/console/audit-log/extra/audit-filter-bar.component";
import { ErrorListLayout } from "../../layouts/console/error-list";
import { ConsoleStatusLayout } from "../../layouts/console/status";
import { useAuditLog, useRecentErrors } from "../../store/console/console.hooks";

const LOG_SECTIONS = [
	{ value: "errors", label: "Errors" },
	{ value: "audit", label: "Audit log" },
] as const;
const SECTIONS = [{ value: "status", label: "Status" }, ...LOG_SECTIONS] as const;
type Section = (typeof SECTIONS)[number]["value"];

/** One pane shows one section at a time. Two panes show the status beside the logs. */
export function ConsoleScene() {
	const { hasTwoPanes } = useWindowLayout();
	const [selectedSection, setSelectedSection] = useState<Section>("status");
	const [auditFilters, setAuditFilters] = useState<AuditFilters>({});
	const section = hasTwoPanes && selectedSection === "status" ? "errors" : selectedSection;

	const sectionScreen = (
		<Screen
			background={section === "audit" ? "surface" : "canvas"}
			header={hasTwoPanes ? <ScreenHeader title="Logs" leading={<></>} /> : <ScreenHeader title="Console" />}
			toolbar={
				<>
					<SegmentedControl
						label="Section"
						options={hasTwoPanes ? LOG_SECTIONS : SECTIONS}
						value={section}
						onChange={setSelectedSection}
					/>
					{section === "audit" && <AuditFilterBar filters={auditFilters} onChange={setAuditFilters} />}
				</>
			}
		>
			{section === "status" && <ConsoleStatusLayout />}
			{section === "errors" && <RecentErrors />}
			{section === "audit" && <AuditLog filters={auditFilters} onClearFilters={() => setAuditFilters({})} />}
		</Screen>
	);
	if (!hasTwoPanes) return sectionScreen;

	return (
		<SplitView
			main={
				<Screen header={<ScreenHeader title="Console" />}>
					<ConsoleStatusLayout />
				</Screen>
			}
			detail={null}
			placeholder={sectionScreen}
			onCloseDetail={() => setSelectedSection("status")}
		/>
	);
}

function RecentErrors() {
	return <ErrorListLayout query={useRecentErrors()} />;
}

function AuditLog({
	filters: { entity, actor },
	onClearFilters,
}: {
	filters: AuditFilters;
	onClearFilters: () => void;
}) {
	const navigation = useNavigation();
	return (
		<AuditLogLayout
			query={useAuditLog({ entity, actorId: actor?.id })}
			onOpenTrip={(tripId) => navigation.navigate("TripDetail", { tripId })}
			onClearFilters={entity || actor ? onClearFilters : undefined}
		/>
	);
}
