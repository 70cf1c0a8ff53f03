import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { toLocalDate } from "@crewlark/domain/time/local-time";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { DeviceService } from "../services/device.service";
import { createRequiredContext } from "./required-context";
import { useServices, useSession } from "./session/session.hooks";

export interface ClockReading {
	/** The server's time, so that a wrong device clock moves no deadline. Updated on each minute boundary. */
	now: Date;
	/** The device's time zone. Trip times never use it. */
	timeZone: string;
	/** The `YYYY-MM-DD` date of `now` in `timeZone`. */
	today: string;
}

export const [ClockContext, useClock] = createRequiredContext<ClockReading>("ClockContext");

function readClock(device: DeviceService, clockOffsetMs: number): ClockReading {
	const now = new Date(Date.now() + clockOffsetMs);
	const timeZone = device.getTimeZone();
	return { now, timeZone, today: toLocalDate(now, timeZone) };
}

/** Produces the value of `ClockContext`. */
export function useClockSource(): ClockReading {
	const { device } = useServices();
	const clockOffsetMs = useStore(useSession().connectivity, (state) => state.clockOffsetMs);
	const [reading, setReading] = useState(() => readClock(device, clockOffsetMs));

	useEffect(() => {
		let timer = setTimeout(updateReading);
		function updateReading() {
			const nextReading = readClock(device, clockOffsetMs);
			setReading(nextReading);
			clearTimeout(timer);
			// One millisecond past the boundary, because deadlines include their last instant.
			timer = setTimeout(updateReading, MINUTE_MS - (nextReading.now.getTime() % MINUTE_MS) + 1);
		}
		const unsubscribe = device.onForegroundChange(updateReading);
		return () => {
			clearTimeout(timer);
			unsubscribe();
		};
	}, [device, clockOffsetMs]);

	return reading;
}
