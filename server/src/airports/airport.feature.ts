import { z } from "zod";
import type { Feature } from "../core/feature";
import { decodeCursor, encodeCursor } from "../database/pagination";
import { toAirport } from "./airport-directory";
import { searchAirports } from "./search-airports";

const offsetCursorSchema = z.int().min(0);

export const registerAirports: Feature = ({ router }) => {
	router.addRoute("searchAirports", ({ query }) => {
		const startIndex = decodeCursor(query.cursor, offsetCursorSchema) ?? 0;
		const endIndex = startIndex + query.limit;
		const records = searchAirports(query.q);
		return {
			items: records.slice(startIndex, endIndex).map(toAirport),
			nextCursor: endIndex < records.length ? encodeCursor(endIndex) : null,
		};
	});
};
