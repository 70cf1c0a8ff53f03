import { type ReactNode, useEffect, useMemo } from "react";
import { useSession } from "../session/session.hooks";
import { useMessageHistory } from "./message-history.hooks";
import { Messaging } from "./messaging";
import { MessagingContext } from "./messaging.hooks";
import { useOwnConversation, useThreadList } from "./thread.hooks";

export function MessageQueueProvider({ children }: { children: ReactNode }) {
	const session = useSession();
	const messaging = useMemo(() => new Messaging(session), [session]);
	useEffect(() => messaging.start(), [messaging]);
	return (
		<MessagingContext value={messaging}>
			{session.user.role === "contractor" && <OwnThreadLoader />}
			{session.user.role === "admin" && <ThreadListLoader />}
			{children}
		</MessagingContext>
	);
}

/** Keeps an admin's thread list saved for offline use, whether or not they open it. */
function ThreadListLoader() {
	useThreadList("");
	return null;
}

/** Keeps a contractor's thread saved for offline use, whether or not they open it. */
function OwnThreadLoader() {
	useMessageHistory(useOwnConversation());
	return null;
}
