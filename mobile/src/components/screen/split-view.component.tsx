import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { useBackHandler } from "../back-handler.hooks";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";
import { Pane } from "./pane.component";

/** True in a detail pane that is shown beside its main pane. */
export const IsSidePaneContext = createContext(false);

/**
 * The selection of a `SplitView`. With one pane, `openDetail` calls `pushDetailScreen` instead, which gives
 * phones native transitions and the back gesture.
 */
export function useDetailSelection<Selection>(pushDetailScreen: (selection: Selection) => void) {
	const { hasTwoPanes } = useWindowLayout();
	const [selection, setSelection] = useState<Selection | null>(null);
	const closeDetail = useCallback(() => setSelection(null), []);
	const openDetail: (selection: Selection) => void = hasTwoPanes ? setSelection : pushDetailScreen;
	return { selection, openDetail, closeDetail };
}

interface SplitViewProps {
	main: ReactNode;
	/** Null while nothing is selected. */
	detail: ReactNode;
	/** Fills the detail pane while nothing is selected. Without it, `main` is the wide pane and takes the whole width then. */
	placeholder?: ReactNode;
	onCloseDetail: () => void;
}

/** When the window narrows to one pane, `detail` covers `main`. Neither remounts, so their state survives. */
export function SplitView({ main, detail, placeholder, onCloseDetail }: SplitViewProps) {
	const styles = useStyles();
	const { hasTwoPanes } = useWindowLayout();
	const isFocused = useIsFocused();
	const isMainCovered = !hasTwoPanes && Boolean(detail);
	const isSideBySide = hasTwoPanes && Boolean(detail ?? placeholder);
	const isMainNarrow = isSideBySide && Boolean(placeholder);
	const isDetailNarrow = isSideBySide && !placeholder;
	useBackHandler(isMainCovered && isFocused, onCloseDetail);

	return (
		<View style={styles.container}>
			<View style={[isMainNarrow ? styles.narrow : styles.wide, isMainCovered && styles.hidden]}>
				<Pane innerEdges={isSideBySide ? ["right"] : []} gutter={isMainNarrow ? SPACING.lg : undefined}>
					{main}
				</Pane>
			</View>
			{(isSideBySide || isMainCovered) && (
				<View style={[isDetailNarrow ? styles.narrow : styles.wide, isSideBySide && styles.divided]}>
					<Pane innerEdges={isSideBySide ? ["left"] : []} gutter={isDetailNarrow ? SPACING.lg : undefined}>
						<IsSidePaneContext value={isSideBySide}>{detail ?? placeholder}</IsSidePaneContext>
					</Pane>
				</View>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: { flex: 1, flexDirection: "row", backgroundColor: colors.canvas },
	wide: { flex: 1 },
	narrow: { width: "36%", minWidth: 360, maxWidth: 440 },
	hidden: { display: "none" },
	divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
