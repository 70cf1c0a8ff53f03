import { expect, test } from "vitest";
import { apiRoutes } from "./api";
import { parseInput } from "./parse-input";

test.each([
	[{}, "“version” is required.", apiRoutes.cancelTrip.body],
	[{ version: "two" }, "“version” is not valid.", apiRoutes.cancelTrip.body],
	[[], "The request is not valid.", apiRoutes.cancelTrip.body],
	[{ period: "soon" }, "“period” must be one of current, past.", apiRoutes.listTrips.query],
	[{}, "Enter an e-mail address.", apiRoutes.requestCode.body],
])("%j is rejected with: %s", (input, message, schema) => {
	expect(() => parseInput(schema, input)).toThrow(message);
});
