import { formatPhone } from "../model/phone.model";
import { useServices } from "../store/session/session.hooks";
import { showToast } from "./toast.component";

/** Returns a function that dials `phone`, or shows the number on a device without a dialler. */
export function useDialPhone(): (phone: string) => void {
	const { device } = useServices();
	return (phone) => {
		device.dialPhone(phone).catch(() =>
			showToast({
				title: "This device couldn’t make the call",
				body: `Dial ${formatPhone(phone)} on a phone.`,
				tone: "danger",
			}),
		);
	};
}
