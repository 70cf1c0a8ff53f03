import type { Role, User } from "@crewlark/domain/users/user.schema";
import { useState } from "react";
import { CardGroup } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { Text } from "../../../components/text.component";
import { ProfileBand } from "../../../components/users/profile-band.component";
import { formatPhone } from "../../../model/phone.model";
import { PushStatusCard } from "../../notifications/push-status";
import { PendingDeletionRequest, RequestDeletionSheet } from "./extra/deletion-request.component";
import { EditProfileSheet } from "./extra/edit-profile-sheet.component";
import { SignOutSheet } from "./extra/sign-out-sheet.component";

const NOTIFICATION_DESCRIPTIONS: Record<Role, string> = {
	admin: "Responses, changes and quiet hours",
	contractor: "Offers, changes and quiet hours",
	developer: "Push status and quiet hours",
};

interface SettingsLayoutProps {
	profile: User;
	appVersion: string;
	/** Null unless a pause or quiet hours hold notifications now. */
	quietStatus: string | null;
	onOpenNotifications: () => void;
	onOpenAircraft: () => void;
}

export function SettingsLayout({
	profile,
	appVersion,
	quietStatus,
	onOpenNotifications,
	onOpenAircraft,
}: SettingsLayoutProps) {
	const [sheet, setSheet] = useState<"editProfile" | "requestDeletion" | "signOut" | null>(null);
	const closeSheet = () => setSheet(null);
	const { name, phone, email, role, deletionRequestedAt } = profile;
	const canEditAccount = role !== "developer";
	const editProfile = canEditAccount ? () => setSheet("editProfile") : undefined;

	return (
		<ScrollBody header={<ProfileBand user={profile} />}>
			<PushStatusCard />
			<CardGroup caption={canEditAccount ? "Profile" : "Profile, managed by admins"}>
				<ListRow icon="person-outline" title="Name" value={name} onPress={editProfile} />
				<ListRow
					icon="call-outline"
					title="Phone"
					value={phone ? formatPhone(phone) : "Not set"}
					onPress={editProfile}
				/>
				<ListRow icon="mail-outline" title="E-mail" value={email ?? undefined} />
			</CardGroup>
			<CardGroup>
				<ListRow
					icon={quietStatus === null ? "notifications-outline" : "notifications-off-outline"}
					title="Notifications"
					description={quietStatus ?? NOTIFICATION_DESCRIPTIONS[role]}
					onPress={onOpenNotifications}
				/>
				{role === "admin" && (
					<ListRow
						icon="airplane-outline"
						title="Aircraft"
						description="Correct a type or retire an aircraft"
						onPress={onOpenAircraft}
					/>
				)}
			</CardGroup>
			{deletionRequestedAt !== null && canEditAccount && (
				<PendingDeletionRequest role={role} requestedAt={deletionRequestedAt} />
			)}
			<CardGroup caption="Account">
				<ListRow icon="log-out-outline" title="Sign out" onPress={() => setSheet("signOut")} />
				{deletionRequestedAt === null && canEditAccount && (
					<ListRow
						destructive
						icon="trash-outline"
						title="Request account deletion"
						onPress={() => setSheet("requestDeletion")}
					/>
				)}
			</CardGroup>
			<Text variant="secondary" color="textMuted" align="center">
				{`Crewlark ${appVersion}`}
			</Text>
			{sheet === "editProfile" && <EditProfileSheet profile={profile} onClose={closeSheet} />}
			{sheet === "requestDeletion" && <RequestDeletionSheet role={role} onClose={closeSheet} />}
			{sheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
		</ScrollBody>
	);
}
