import { formatIncompletePhoneNumber } from "libphonenumber-js";

/** Groups the digits of a stored number: by its country's convention, or as "… 555 0142" without a country code. */
export function formatPhone(phone: string): string {
	return phone.startsWith("+")
		? formatIncompletePhoneNumber(phone)
		: phone.replace(/^(\d{2,})(\d{3})(\d{4})$/, "$1 $2 $3");
}
