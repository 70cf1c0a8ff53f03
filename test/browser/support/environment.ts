/** The global setup passes its results to the workers in these environment variables. */
export const APP_URL_VARIABLE = "CREWLARK_APP_URL";
export const SAMPLE_FIRM_TEMPLATE_VARIABLE = "CREWLARK_SAMPLE_FIRM_DATABASE";

/** The server's fixed time in browser tests, a Thursday. The app follows the server's clock. */
export const TEST_NOW = "2027-05-06T18:00:00Z";

export const VIEWPORTS = {
	smallPhone: { width: 360, height: 740 },
	phone: { width: 390, height: 844 },
	phoneLandscape: { width: 844, height: 390 },
	tablet: { width: 834, height: 1194 },
	tabletLandscape: { width: 1194, height: 834 },
};
