import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { SheetHost } from "../components/sheets/sheet-host.component";
import { CrashBoundary } from "../components/states/crash-boundary.component";
import { ToastHost } from "../components/toast.component";
import { AdminNavigator } from "../navigation/admin.navigator";
import { ContractorNavigator } from "../navigation/contractor.navigator";
import { DeveloperNavigator } from "../navigation/developer.navigator";
import { NotificationManager } from "../scenes/notifications/notification-manager.component";
import { MessageQueueProvider } from "../store/messages/message-queue-provider.component";
import { ClockContext, useClockSource } from "../store/clock.hooks";
import { UserSessionContext } from "../store/session/session.hooks";
import type { UserSession } from "../store/session/user-session";

const NAVIGATOR_BY_ROLE = { admin: AdminNavigator, contractor: ContractorNavigator, developer: DeveloperNavigator };

export function SignedInApp({ session }: { session: UserSession }) {
	const Navigator = NAVIGATOR_BY_ROLE[session.user.role];
	return (
		<UserSessionContext value={session}>
			<QueryClientProvider client={session.queryClient}>
				<ClockProvider>
					<MessageQueueProvider>
						<CrashBoundary>
							<SheetHost>
								<Navigator />
								<NotificationManager />
							</SheetHost>
						</CrashBoundary>
						<ToastHost />
					</MessageQueueProvider>
				</ClockProvider>
			</QueryClientProvider>
		</UserSessionContext>
	);
}

function ClockProvider({ children }: { children: ReactNode }) {
	return <ClockContext value={useClockSource()}>{children}</ClockContext>;
}
