import type { NoticeTarget } from "@crewlark/domain/notifications/notice-target";
import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

export function useNavigateToTarget(): (target: NoticeTarget) => void {
	const navigation = useNavigation();
	return useCallback(
		(target) => {
			switch (target.screen) {
				case "trip":
					return navigation.navigate("TripDetail", { tripId: target.tripId });
				case "thread":
					return navigation.navigate("Thread", { threadId: target.threadId });
				case "notice":
					return navigation.navigate("Notice", { noticeId: target.noticeId });
			}
		},
		[navigation],
	);
}
