import { CREW_CONSEQUENCES } from "@crewlark/domain/notifications/notice-wording";
import type { Notice, NoticeTrip } from "@crewlark/domain/notifications/notice.schema";
import { formatDateRange } from "@crewlark/domain/time/time-format";
import { CREW_TYPE_LABELS, type CrewType } from "@crewlark/domain/users/user.schema";

const NO_BREAK_SPACE = "\u00a0";
/** A line can break after an en dash even when a no-break space follows it. */
const NO_BREAK_EN_DASH = "–\u2060";
const MAX_UNBROKEN_FACT_LENGTH = 26;

/** Makes a line of facts that are separated by " · " wrap between the facts. A long fact can still wrap. */
export function preventBreaksInFacts(line: string): string {
	return line
		.split(" · ")
		.map((fact) =>
			fact.length <= MAX_UNBROKEN_FACT_LENGTH
				? fact.replaceAll(" ", NO_BREAK_SPACE).replaceAll("–", NO_BREAK_EN_DASH)
				: fact,
		)
		.join(`${NO_BREAK_SPACE}· `);
}

/** "Mon 10 – Wed 12 May · Pilot" */
export function formatNoticeDates(trip: NoticeTrip, crewType: CrewType | null, today: string): string {
	const dates = formatDateRange(trip.startDate, trip.endDate, { currentDate: today });
	return crewType ? `${dates} · ${CREW_TYPE_LABELS[crewType]}` : dates;
}

/** What the notice means for its recipient. */
export function formatNoticeConsequence({ kind, body }: Pick<Notice, "kind" | "body">): string {
	return CREW_CONSEQUENCES[kind] ?? body;
}
