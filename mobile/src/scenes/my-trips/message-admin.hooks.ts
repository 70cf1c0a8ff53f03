import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../store/session/session.hooks";

/** Returns a function that opens the contractor's thread, with `tripCode` prefilled in the message input. */
export function useMessageAdmin(): (tripCode?: string) => void {
	const navigation = useNavigation();
	const { user } = useSession();
	return (tripCode) => navigation.navigate("Thread", { contractorId: user.id, tripCode });
}
