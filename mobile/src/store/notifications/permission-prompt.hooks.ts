import { useEffect, useState } from "react";
import { useSession } from "../session/session.hooks";
import { usePushState } from "./push-state.hooks";

const PROMPT_CLOSED_KEY = "permissionPromptClosed";

/** The explanation that precedes the system's permission prompt. It is shown once per sign-in. */
export function usePermissionPrompt() {
	const { storage } = useSession();
	const { permission } = usePushState();
	const [isDue, setIsDue] = useState(false);

	useEffect(() => {
		void storage.getItem(PROMPT_CLOSED_KEY).then((value) => setIsDue(value === null));
	}, [storage]);

	function closePrompt(): void {
		setIsDue(false);
		void storage.setItem(PROMPT_CLOSED_KEY, "true");
	}

	return { isPromptOpen: isDue && permission === "undetermined", closePrompt };
}
