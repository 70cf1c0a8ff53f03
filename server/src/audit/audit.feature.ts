import type { Feature } from "../core/feature";
import { buildAuditListQuery } from "./audit.queries";

export const registerAudit: Feature = ({ router, context }) => {
	router.addRoute("listAuditEntries", ({ caller, query }) =>
		context.database.readJsonAsUser(caller.id, buildAuditListQuery(query)),
	);
};
