import { ApiError } from "@crewlark/domain/api/api-error";
import type { TripInput } from "@crewlark/domain/trips/trip-input.schema";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { type Resolver, set, useForm, type UseFormReturn } from "react-hook-form";
import { type FormError, parseTripForm, toFormErrors, type TripFormValues } from "../../model/trip-form.model";
import { TRANSIENT_QUERY_OPTIONS } from "../queries/query-client";
import { useApi } from "../session/session.hooks";

export type TripForm = UseFormReturn<TripFormValues, unknown, TripInput>;

const resolveTripForm: Resolver<TripFormValues, unknown, TripInput> = (values) => {
	const result = parseTripForm(values);
	if (result.success) return { values: result.input, errors: {} };
	const errors = {};
	for (const { path, message } of result.errors) set(errors, path, { type: "validate", message });
	return { values: {}, errors };
};

/** The editor's form. When `initialValues` have no code, it is filled in from the server. */
export function useTripForm(tripId: string, initialValues: TripFormValues): TripForm {
	const form = useForm({ defaultValues: initialValues, resolver: resolveTripForm, shouldFocusError: false });
	const { getValues, resetField } = form;
	const reservedCode = useReservedTripCode(tripId, initialValues.code === "");
	useEffect(() => {
		if (reservedCode && getValues("code") === "") resetField("code", { defaultValue: reservedCode });
	}, [reservedCode, getValues, resetField]);
	return form;
}

/** The parts of a server `error` that belong to fields of the form. */
export function listServerFormErrors(error: Error | null): FormError[] {
	return error instanceof ApiError && error.fields ? toFormErrors(error.fields) : [];
}

function useReservedTripCode(tripId: string, enabled: boolean): string | undefined {
	const api = useApi();
	return useQuery({
		queryKey: ["reservedTripCode", tripId],
		queryFn: () => api.reserveTripCode(),
		// Each request allocates a code, so only a failed one is repeated.
		staleTime: (query) => (query.state.data ? "static" : 0),
		enabled,
		...TRANSIENT_QUERY_OPTIONS,
	}).data?.code;
}
