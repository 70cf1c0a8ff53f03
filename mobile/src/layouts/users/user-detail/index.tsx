import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import { useState } from "react";
import { ButtonRow } from "../../../components/button-row.component";
import { Button } from "../../../components/button.component";
import { CardGroup } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { CommandStatus } from "../../../components/states/command-status.component";
import { DetailSection } from "../../../components/trips/trip-sections.component";
import { formatPhone } from "../../../model/phone.model";
import type { QueryState } from "../../../store/queries/paged-query.hooks";
import { useIsOffline, useSession } from "../../../store/session/session.hooks";
import { UserBadges } from "../user-list/extra/user-badges.component";
import { AccountGroup } from "./extra/account-group.component";
import { CompleteDeletionSheet, DeactivateUserSheet, ReactivateUserSheet } from "./extra/account-sheets.component";
import { DeletionRequestCard } from "../../../components/users/deletion-request-card.component";
import { ProfileBand } from "../../../components/users/profile-band.component";
import { UserTrips } from "./extra/user-trips.component";

interface UserDetailLayoutProps {
	user: User;
	tripsQuery: QueryState<TripSummary[]>;
	onRefresh: () => Promise<unknown>;
	onMessage: () => void;
	onCall: (phone: string) => void;
	onOpenTrip: (tripId: string) => void;
}

export function UserDetailLayout({
	user,
	tripsQuery,
	onRefresh,
	onMessage,
	onCall,
	onOpenTrip,
}: UserDetailLayoutProps) {
	const [sheet, setSheet] = useState<"deactivate" | "reactivate" | "delete" | null>(null);
	const closeSheet = () => setSheet(null);
	const isOwnAccount = useSession().user.id === user.id;
	const isContractor = user.role === "contractor";
	const { phone, deletionRequestedAt } = user;
	const trips = tripsQuery.data;
	// The confirmations list the affected trips, so they cannot open before `trips` has loaded.
	const areCommandsDisabled = useIsOffline() || trips === undefined;

	return (
		<ScrollBody
			onRefresh={onRefresh}
			header={
				<ProfileBand user={user}>
					<UserBadges user={user} />
				</ProfileBand>
			}
		>
			{(isContractor || phone !== null) && !isOwnAccount && (
				<ButtonRow>
					{isContractor && <Button icon="chatbubble-outline" label="Message" onPress={onMessage} />}
					{phone !== null && (
						<Button appearance="outline" icon="call-outline" label="Call" onPress={() => onCall(phone)} />
					)}
				</ButtonRow>
			)}
			{deletionRequestedAt !== null && (
				<DeletionRequestCard
					requestedAt={deletionRequestedAt}
					message={
						isOwnAccount
							? "Another admin has to complete your request."
							: "Nothing is erased until an admin completes the request."
					}
				>
					{!isOwnAccount && <CommandStatus />}
					{!isOwnAccount && (
						<Button
							appearance="danger"
							label="Complete deletion"
							disabled={areCommandsDisabled}
							onPress={() => setSheet("delete")}
						/>
					)}
				</DeletionRequestCard>
			)}
			<DetailSection title="Contact">
				<CardGroup>
					<ListRow icon="mail-outline" title="E-mail" value={user.email ?? undefined} />
					<ListRow icon="call-outline" title="Phone" value={phone ? formatPhone(phone) : "Not set"} />
				</CardGroup>
			</DetailSection>
			{isContractor && <UserTrips query={tripsQuery} onOpenTrip={onOpenTrip} />}
			<DetailSection title="Account">
				<CommandStatus />
				<AccountGroup
					user={user}
					isOwnAccount={isOwnAccount}
					disabled={areCommandsDisabled}
					onDeactivate={() => setSheet("deactivate")}
					onReactivate={() => setSheet("reactivate")}
				/>
			</DetailSection>
			{sheet === "deactivate" && trips && <DeactivateUserSheet user={user} trips={trips} onClose={closeSheet} />}
			{sheet === "reactivate" && <ReactivateUserSheet user={user} onClose={closeSheet} />}
			{sheet === "delete" && trips && <CompleteDeletionSheet user={user} trips={trips} onClose={closeSheet} />}
		</ScrollBody>
	);
}
