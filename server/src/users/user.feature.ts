import type { Feature } from "../core/feature";
import { registerMailJob } from "../mail/mail-outbox";
import { runAccountCommand } from "./account-command";
import { completeDeletion, deactivateUser, reactivateUser } from "./account-status";
import { invitationMailJob } from "./invitation-mail";
import { inviteUser, resendInvitation } from "./invite-user";
import { setDeletionRequest, updateProfile } from "./own-account";
import { updateUser } from "./update-user";
import { buildUserListQuery, buildUserQuery, DELETION_REQUEST_COUNT_QUERY } from "./user.queries";

export const registerUsers: Feature = ({ app, router, context }) => {
	const { database } = context;

	router.addRoute("getProfile", ({ caller }) => database.readJsonAsUser(caller.id, buildUserQuery(caller.id)));
	router.addRoute("getUser", ({ caller, params }) => database.readJsonAsUser(caller.id, buildUserQuery(params.id)));
	router.addRoute("listUsers", ({ caller, query }) => database.readJsonAsUser(caller.id, buildUserListQuery(query)));
	router.addRoute("countDeletionRequests", ({ caller }) =>
		database.readJsonAsUser(caller.id, DELETION_REQUEST_COUNT_QUERY),
	);

	router.addRoute("updateProfile", (request) => updateProfile(context, request));
	router.addRoute("requestDeletion", ({ caller }) => setDeletionRequest(context, caller, { isRequested: true }));
	router.addRoute("cancelDeletionRequest", ({ caller }) => setDeletionRequest(context, caller, { isRequested: false }));

	router.addRoute("inviteUser", (request) => inviteUser(context, request));
	router.addRoute("resendInvitation", (request) => runAccountCommand(context, request, resendInvitation));
	router.addRoute("updateUser", (request) =>
		runAccountCommand(context, request, (command) => updateUser(command, request.body)),
	);
	router.addRoute("deactivateUser", (request) =>
		runAccountCommand(context, request, (command) => deactivateUser(command, request.body)),
	);
	router.addRoute("reactivateUser", (request) => runAccountCommand(context, request, reactivateUser));
	router.addRoute("completeDeletion", (request) => runAccountCommand(context, request, completeDeletion));

	registerMailJob(app, context, invitationMailJob);
};
