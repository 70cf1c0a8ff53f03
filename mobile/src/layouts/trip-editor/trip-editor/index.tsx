import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsHeightCompact } from "../../../components/available-height.hooks";
import { FormTextField } from "../../../components/fields/form-text-field.component";
import { MaxFontScaleContext } from "../../../components/font-scale.hooks";
import { createThemedStyles, useWindowLayout } from "../../../components/theme.hooks";
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, MAX_SHEET_WIDTH, SPACING } from "../../../model/metrics.model";
import type { TripForm } from "../../../store/trip-editor/trip-form.hooks";
import { AircraftFields } from "./extra/aircraft-fields.component";
import { useScrollToError } from "./extra/scroll-to-error.hooks";
import { LegList } from "./extra/leg-list.component";
import { SeatFields } from "./extra/seat-fields.component";

const MAX_TWO_COLUMN_WIDTH = 1080;

interface TripEditorLayoutProps {
	form: TripForm;
	/** The live state of the trip that is edited. Undefined for a new trip. */
	trip?: Trip;
	isSaving: boolean;
	/** Each increment scrolls to the first error. */
	rejectionCount: number;
	/** Pinned below the form in this order, and kept above the keyboard where the height allows. */
	warnings: ReactNode;
	status: ReactNode;
	buttons: ReactNode;
}

export function TripEditorLayout({
	form,
	trip,
	isSaving,
	rejectionCount,
	warnings,
	status,
	buttons,
}: TripEditorLayoutProps) {
	const styles = useStyles();
	const { gutter, hasTwoPanes } = useWindowLayout();
	const { bottom } = useSafeAreaInsets();
	const isCompact = useIsHeightCompact();
	const [footerHeight, setFooterHeight] = useState(0);
	const { scrollViewRef, contentRef, registerSection } = useScrollToError(form, rejectionCount);

	return (
		<>
			<KeyboardAwareScrollView
				ref={scrollViewRef}
				bottomOffset={(isCompact ? 0 : footerHeight - bottom) + SPACING.xl}
				keyboardShouldPersistTaps="handled"
				// An edit made during a save would not be part of it.
				style={isSaving && styles.inert}
			>
				{/* Only styles differ between one and two columns, so a resize remounts no field. */}
				<View
					ref={contentRef}
					collapsable={false}
					style={[styles.content, hasTwoPanes && styles.columns, { padding: gutter }]}
				>
					<View style={[styles.column, hasTwoPanes && styles.mainColumn]}>
						<View ref={(view) => registerSection("aircraft", view)} collapsable={false}>
							<AircraftFields form={form} savedAircraftId={trip?.aircraftId} />
						</View>
						<LegList form={form} registerSection={registerSection} />
					</View>
					<View style={[styles.column, hasTwoPanes && styles.sideColumn]}>
						<View ref={(view) => registerSection("seats", view)} collapsable={false}>
							<SeatFields form={form} trip={trip} />
						</View>
						<View ref={(view) => registerSection("notes", view)} collapsable={false}>
							<FormTextField
								multiline
								control={form.control}
								name="notes"
								label="Notes"
								placeholder="Catering, hotels, passenger needs"
								hint="Crew on this trip can read the notes."
							/>
						</View>
					</View>
				</View>
			</KeyboardAwareScrollView>
			<KeyboardStickyView
				enabled={!isCompact}
				offset={{ opened: bottom }}
				onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
				style={[styles.footer, { paddingBottom: bottom }]}
			>
				<MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
					{warnings}
					{buttons ? (
						<View style={[styles.buttonBar, { paddingHorizontal: gutter }]}>
							<View style={styles.buttonBarContent}>
								{status}
								{buttons}
							</View>
						</View>
					) : (
						status
					)}
				</MaxFontScaleContext>
			</KeyboardStickyView>
		</>
	);
}

const useStyles = createThemedStyles((colors) => ({
	inert: { pointerEvents: "none" },
	content: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", gap: SPACING.lg },
	columns: { maxWidth: MAX_TWO_COLUMN_WIDTH, flexDirection: "row", gap: SPACING.xl },
	column: { gap: SPACING.md },
	mainColumn: { flex: 3 },
	sideColumn: { flex: 2, paddingLeft: SPACING.xl, borderLeftWidth: 1, borderLeftColor: colors.divider },
	footer: { backgroundColor: colors.surface },
	buttonBar: { alignItems: "center", paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
	buttonBarContent: { width: "100%", maxWidth: MAX_SHEET_WIDTH, gap: SPACING.sm },
}));
