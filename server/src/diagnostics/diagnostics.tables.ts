import type { ErrorSource } from "@crewlark/domain/diagnostics/diagnostics.schema";
import type { GeneratedAlways } from "kysely";

export interface DiagnosticsTables {
	errorEntries: {
		id: GeneratedAlways<string>;
		seq: GeneratedAlways<number>;
		source: ErrorSource;
		message: string;
		at: Date;
	};
}
