import { DELETED_USER_NAME } from "@crewlark/domain/users/user.schema";
import { useNavigation } from "@react-navigation/native";
import { IconButton } from "../../components/icon-button.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { EmptyState } from "../../components/states/empty-state.component";
import { QueryView } from "../../components/states/query-view.component";
import { getErrorMessage } from "../../store/error-message";
import { type ThreadTarget, useThread } from "../../store/messages/thread.hooks";
import { ConversationPane } from "./conversation-pane.component";

interface AdminThreadPaneProps {
	target: ThreadTarget;
	tripCode?: string;
	onClose: () => void;
}

export function AdminThreadPane({ target, tripCode, onClose }: AdminThreadPaneProps) {
	const navigation = useNavigation();
	const threadQuery = useThread(target);

	if (!threadQuery.data) {
		return (
			<Screen header={<ScreenHeader title="Messages" onBack={onClose} />}>
				<QueryView
					query={threadQuery}
					skeleton="rows"
					notFoundState={
						<EmptyState
							icon="chatbubbles-outline"
							title="No messages"
							description={getErrorMessage(threadQuery.error)}
						/>
					}
				>
					{() => null}
				</QueryView>
			</Screen>
		);
	}

	const { id: threadId, contractorId, contractorName } = threadQuery.data;
	const profileButton = contractorName !== DELETED_USER_NAME && (
		<IconButton
			icon="person-circle-outline"
			label="Contact details"
			onPress={() => navigation.navigate("UserDetail", { userId: contractorId })}
		/>
	);
	return (
		<ConversationPane
			key={threadId}
			conversation={{ contractorId, threadId, threadQuery }}
			header={<ScreenHeader title={contractorName} onBack={onClose} actions={profileButton} />}
			emptyDescription={`${contractorName} and every admin can read what you write here.`}
			tripCode={tripCode}
		/>
	);
}
