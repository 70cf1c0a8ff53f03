import { useIsFocused } from "@react-navigation/native";
import {
	type ComponentType,
	createContext,
	type ReactNode,
	useCallback,
	useContext,
	useId,
	useLayoutEffect,
	useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { createRequiredContext } from "../../store/required-context";

interface SheetEntry {
	element: ReactNode;
	isVisible: boolean;
}

const [SetSheetEntryContext, useSetSheetEntry] =
	createRequiredContext<(id: string, entry: SheetEntry | null) => void>("SheetHost");

/** False while the screen that opened the sheet is not focused. */
export const IsSheetVisibleContext = createContext(true);

/**
 * Wraps a component that renders a `Sheet`, so that it appears above the navigators while it is mounted.
 * The whole component moves to `SheetHost`: it keeps its own state, and sees only the contexts above the host.
 */
export function createSheet<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
	return function SheetPortal(props: Props) {
		const id = useId();
		const setSheetEntry = useSetSheetEntry();
		const isScreenFocused = useIsFocused();
		const isVisible = useContext(IsSheetVisibleContext) && isScreenFocused;

		useLayoutEffect(() => {
			Keyboard.dismiss();
			return () => setSheetEntry(id, null);
		}, [id, setSheetEntry]);
		useLayoutEffect(
			() => setSheetEntry(id, { element: <Component {...props} />, isVisible }),
			[id, setSheetEntry, props, isVisible],
		);
		return null;
	};
}

export function SheetHost({ children }: { children: ReactNode }) {
	const [entries, setEntries] = useState<ReadonlyMap<string, SheetEntry>>(new Map());
	const setSheetEntry = useCallback(
		(id: string, entry: SheetEntry | null) =>
			setEntries((previousEntries) => {
				const nextEntries = new Map(previousEntries);
				if (entry) nextEntries.set(id, entry);
				else nextEntries.delete(id);
				return nextEntries;
			}),
		[],
	);
	const topSheetId = [...entries].filter(([, { isVisible }]) => isVisible).at(-1)?.[0];

	return (
		<SetSheetEntryContext value={setSheetEntry}>
			<View collapsable={false} aria-hidden={topSheetId !== undefined} style={styles.content}>
				{children}
			</View>
			{[...entries].map(([id, { element, isVisible }]) => (
				<View
					key={id}
					collapsable={false}
					aria-hidden={id !== topSheetId}
					style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
				>
					<IsSheetVisibleContext value={isVisible}>{element}</IsSheetVisibleContext>
				</View>
			))}
		</SetSheetEntryContext>
	);
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: "none" } });
