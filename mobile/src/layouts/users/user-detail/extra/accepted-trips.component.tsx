import { formatDateRange } from "@crewlark/domain/time/time-format";
import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { ReactNode } from "react";
import { Banner } from "../../../../components/banner.component";
import { CardGroup } from "../../../../components/card.component";
import { ListRow } from "../../../../components/list-row.component";
import { splitAcceptedTrips } from "../../../../model/user.model";
import { useClock } from "../../../../store/clock.hooks";

interface AcceptedTripsProps {
	/** Every current trip of the user. */
	trips: TripSummary[];
	caption: string;
	/** The first row of the list of future trips. */
	children?: ReactNode;
}

/** The accepted trips that closing an account affects. */
export function AcceptedTrips({ trips, caption, children }: AcceptedTripsProps) {
	const { now, today } = useClock();
	const { futureTrips, departedTrips } = splitAcceptedTrips(trips, now);
	return (
		<>
			{departedTrips.map(({ id, code }) => (
				<Banner
					key={id}
					tone="warning"
					message={`${code} is under way. They stay on its crew, but won’t hear of any change.`}
				/>
			))}
			{futureTrips.length > 0 && (
				<CardGroup caption={caption}>
					{children}
					{futureTrips.map(({ id, code, startDate, endDate }) => (
						<ListRow key={id} title={code} value={formatDateRange(startDate, endDate, { currentDate: today })} />
					))}
				</CardGroup>
			)}
		</>
	);
}
