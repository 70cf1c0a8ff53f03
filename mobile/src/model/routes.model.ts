import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { TripSheetState } from "./trip-sheet.model";

export type TabParams = {
	Trips: undefined;
	MyTrips: undefined;
	Calendar: undefined;
	Messages: undefined;
	Users: undefined;
	Console: undefined;
	Settings: undefined;
};

export type TripEditorParams =
	/** `date` (`YYYY-MM-DD`) presets the first departure. */
	| { mode: "create"; date?: string }
	| { mode: "edit"; tripId: string }
	| { mode: "duplicate"; tripId: string; date: string }
	| { mode: "cover"; tripId: string };

export type StackParams = {
	Home: NavigatorScreenParams<TabParams> | undefined;
	TripDetail: { tripId: string; initialSheet?: TripSheetState };
	TripHistory: { tripId: string };
	TripEditor: TripEditorParams;
	PastTrips: undefined;
	/** `tripCode` is prefilled in the message input. */
	Thread: { contractorId: string; tripCode?: string } | { threadId: string };
	UserDetail: { userId: string };
	Inbox: undefined;
	Notice: { noticeId: string };
	NotificationSettings: undefined;
	Aircraft: undefined;
};

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
		interface RootParamList extends StackParams {}
	}
}

export type StackSceneProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
