import type {
	NotificationPrefs,
	NotificationPrefsUpdate,
} from "@crewlark/domain/notifications/notification-prefs.schema";

export interface PrefsSectionProps {
	prefs: NotificationPrefs;
	disabled: boolean;
	onChange: (update: NotificationPrefsUpdate) => void;
}
