/** Follows real time until `setTime` or `advance` is called, then stays at that instant. */
export class TestClock {
	private fixedTimeMs: number | undefined;

	now(): Date {
		return new Date(this.fixedTimeMs ?? Date.now());
	}

	setTime(instant: string | number | Date): void {
		this.fixedTimeMs = new Date(instant).getTime();
	}

	advance(durationMs: number): void {
		this.setTime(this.now().getTime() + durationMs);
	}
}
