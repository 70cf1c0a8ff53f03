import type { ReactNode } from "react";

export function MessageQueueProvider({ children }: { children: ReactNode }) {
	return children;
}
