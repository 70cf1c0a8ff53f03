import type { Feature } from "../core/feature";
import { registerMailJob } from "../mail/mail-outbox";
import { invitationMailJob } from "./invitation-mail";
import { inviteUser } from "./invite-user";
import { buildUserListQuery, buildUserQuery, DELETION_REQUEST_COUNT_QUERY } from "./user.queries";

export const registerUsers: Feature = ({ app, router, context }) => {
	const { database } = context;

	router.addRoute("getProfile", ({ caller }) => database.readJsonAsUser(caller.id, buildUserQuery(caller.id)));
	router.addRoute("getUser", ({ caller, params }) => database.readJsonAsUser(caller.id, buildUserQuery(params.id)));
	router.addRoute("listUsers", ({ caller, query }) => database.readJsonAsUser(caller.id, buildUserListQuery(query)));
	router.addRoute("countDeletionRequests", ({ caller }) =>
		database.readJsonAsUser(caller.id, DELETION_REQUEST_COUNT_QUERY),
	);

	router.addRoute("inviteUser", (request) => inviteUser(context, request));

	registerMailJob(app, context, invitationMailJob);
};
