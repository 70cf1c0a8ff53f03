import { type ReactNode, useMemo } from "react";
import { type Edge, SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowLayout, WindowLayoutContext } from "../theme.hooks";

interface PaneProps {
	/** The edges that do not touch the window. Their safe-area insets become zero for `children`. */
	innerEdges: Edge[];
	gutter?: number;
	children: ReactNode;
}

/** Scopes the safe-area insets and the gutter to one region of the window. */
export function Pane({ innerEdges, gutter, children }: PaneProps) {
	const outerInsets = useSafeAreaInsets();
	const outerLayout = useWindowLayout();
	const getInset = (edge: Edge) => (innerEdges.includes(edge) ? 0 : outerInsets[edge]);
	const [top, right, bottom, left] = [getInset("top"), getInset("right"), getInset("bottom"), getInset("left")];
	const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
	const layout = useMemo(() => ({ ...outerLayout, gutter: gutter ?? outerLayout.gutter }), [outerLayout, gutter]);
	return (
		<SafeAreaInsetsContext value={insets}>
			<WindowLayoutContext value={layout}>{children}</WindowLayoutContext>
		</SafeAreaInsetsContext>
	);
}
