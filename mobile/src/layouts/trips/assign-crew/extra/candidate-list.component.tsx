import type { Candidate } from "@crewlark/domain/assignments/assignment.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";
import { StyleSheet, View } from "react-native";
import { CardGroup } from "../../../../components/card.component";
import { SearchField } from "../../../../components/fields/search-field.component";
import { PagedList } from "../../../../components/screen/paged-list.component";
import { EmptyState } from "../../../../components/states/empty-state.component";
import { Text } from "../../../../components/text.component";
import { groupCandidates } from "../../../../model/candidate-list.model";
import { formatCrewTypePlural } from "../../../../model/crew-roster.model";
import { SPACING } from "../../../../model/metrics.model";
import { useCandidates } from "../../../../store/trips/crewing.hooks";
import { CandidateRow } from "./candidate-row.component";

interface CandidateListProps {
	trip: Trip;
	crewType: CrewType;
	searchText: string;
	selectedCandidates: Candidate[];
	onSearchTextChange: (searchText: string) => void;
	onSelectionChange: (selectedCandidates: Candidate[]) => void;
}

export function CandidateList({
	trip,
	crewType,
	searchText,
	selectedCandidates,
	onSearchTextChange,
	onSelectionChange,
}: CandidateListProps) {
	const query = useCandidates(trip.id, crewType, searchText);
	const crewLabel = formatCrewTypePlural(crewType);

	function setCandidateSelected(candidate: Candidate, isSelected: boolean): void {
		const otherCandidates = selectedCandidates.filter(({ id }) => id !== candidate.id);
		onSelectionChange(isSelected ? [...otherCandidates, candidate] : otherCandidates);
	}

	return (
		<>
			<SearchField
				label={`Search ${crewLabel}`}
				value={searchText}
				onChangeText={onSearchTextChange}
				style={styles.searchField}
			/>
			<PagedList
				query={{ ...query, data: query.data && groupCandidates(trip, query.data, selectedCandidates) }}
				appearance="cards"
				getItemType={(group) => group.id}
				renderItem={({ title, candidates }) => (
					<View role="group" aria-label={title} style={styles.group}>
						<View style={styles.groupHeader}>
							<Text role="heading" variant="secondary" weight="semibold" color="textMuted">
								{title}
							</Text>
							{!query.hasNextPage && (
								<Text variant="secondary" color="textMuted">
									{candidates.length}
								</Text>
							)}
						</View>
						<CardGroup>
							{candidates.map((candidate) => (
								<CandidateRow
									key={candidate.id}
									candidate={candidate}
									trip={trip}
									isSelected={selectedCandidates.some(({ id }) => id === candidate.id)}
									onChange={(isSelected) => setCandidateSelected(candidate, isSelected)}
								/>
							))}
						</CardGroup>
					</View>
				)}
				emptyState={
					searchText.trim() ? (
						<EmptyState icon="search-outline" title={`No matching ${crewLabel}`} description="Check the spelling." />
					) : (
						<EmptyState
							icon="people-outline"
							title={`No ${crewLabel} to offer this to`}
							description="Invite or reactivate someone in Users, and they show here."
						/>
					)
				}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	searchField: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.xs },
	group: { gap: SPACING.sm },
	groupHeader: { flexDirection: "row", justifyContent: "space-between" },
});
