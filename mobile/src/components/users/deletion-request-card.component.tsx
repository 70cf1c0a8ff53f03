import { formatTimeAgo } from "@crewlark/domain/time/time-format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../banner.component";
import { Card } from "../card.component";
import { Text } from "../text.component";
import { SPACING } from "../../model/metrics.model";
import { useClock } from "../../store/clock.hooks";

interface DeletionRequestCardProps {
	requestedAt: string;
	message: string;
	/** The action that resolves the request. */
	children?: ReactNode;
}

export function DeletionRequestCard({ requestedAt, message, children }: DeletionRequestCardProps) {
	return (
		<Card>
			<Banner
				flush
				tone="warning"
				icon="trash"
				message={`Deletion requested ${formatTimeAgo(requestedAt, useClock().now)}`}
			/>
			<View style={styles.body}>
				<Text>{message}</Text>
				{children}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({ body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md } });
