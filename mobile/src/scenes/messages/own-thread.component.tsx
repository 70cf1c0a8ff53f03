import { ScreenHeader, type ScreenHeaderProps } from "../../components/screen/screen-header.component";
import { useOwnConversation } from "../../store/messages/thread.hooks";
import { InboxBell } from "../notifications/inbox-bell.component";
import { ConversationPane } from "./conversation-pane.component";

export function OwnThreadScene() {
	return <OwnThreadPane actions={<InboxBell />} />;
}

interface OwnThreadPaneProps extends Pick<ScreenHeaderProps, "onBack" | "actions"> {
	tripCode?: string;
}

/** A contractor's one thread. */
export function OwnThreadPane({ tripCode, ...headerProps }: OwnThreadPaneProps) {
	return (
		<ConversationPane
			conversation={useOwnConversation()}
			header={<ScreenHeader title="Admin team" {...headerProps} />}
			emptyDescription="Ask about a trip, or tell the admin team when your plans change."
			tripCode={tripCode}
		/>
	);
}
