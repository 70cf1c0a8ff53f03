import type { Page } from "@playwright/test";

/**
 * Describes each text or control that is clipped where it cannot be scrolled into view, each pair that overlaps,
 * and each scroll view that is too short to use. Only the top sheet or toast is checked while one is open.
 */
export function listLayoutFaults(page: Page): Promise<string[]> {
	return page.evaluate(findLayoutFaults);
}

/** Runs in the page, so it can refer to nothing outside itself. */
function findLayoutFaults(): string[] {
	const TOLERANCE = 2;
	const MIN_SCROLL_VIEW_HEIGHT = innerHeight / 3;
	const CONTROL_SELECTOR = "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";
	const OVERLAY_SELECTOR = '[role=dialog], [role=alert]:has([aria-label="Dismiss notification"])';
	const AXES = [
		{ start: "left", end: "right", overflow: "overflowX" },
		{ start: "top", end: "bottom", overflow: "overflowY" },
	] as const;
	type Box = { element: Element; left: number; right: number; top: number; bottom: number };

	const faults = new Set<string>();
	const describeElement = (element: Element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
	const isVisible = (element: Element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
	const isScrollable = (overflow: string) => overflow === "auto" || overflow === "scroll";

	/** The box of a control, or one box for each word of the element's own text. */
	function listBoxes(element: Element): Box[] {
		if (element.matches(CONTROL_SELECTOR)) return [{ ...element.getBoundingClientRect().toJSON(), element }];
		const range = document.createRange();
		return [...element.childNodes]
			.filter((node) => node.nodeType === Node.TEXT_NODE)
			.flatMap((node) =>
				[...node.textContent.matchAll(/\S+/g)].flatMap((word) => {
					range.setStart(node, word.index);
					range.setEnd(node, word.index + word[0].length);
					return [...range.getClientRects()];
				}),
			)
			.map(({ left, right, top, bottom, height }) => {
				const leading = height / 5;
				return { element, left, right, top: top + leading, bottom: bottom - leading };
			});
	}

	/** Returns the visible part of `box`, and records a fault unless scrolling or an ellipsis explains the rest. */
	function clipBox(box: Box): Box {
		const visibleBox = { ...box };
		for (const { start, end, overflow } of AXES) {
			let isClippingIntended = false;
			for (let ancestor = box.element; ancestor; ancestor = ancestor.parentElement) {
				const style = getComputedStyle(ancestor);
				if (style[overflow] === "visible") continue;
				isClippingIntended ||= isScrollable(style[overflow]);
				const bounds = ancestor.getBoundingClientRect();
				const clippedLength = Math.max(bounds[start] - visibleBox[start], visibleBox[end] - bounds[end]);
				if (clippedLength > TOLERANCE && !isClippingIntended && style.textOverflow !== "ellipsis") {
					faults.add(`${describeElement(box.element)} is clipped at its ${start} or ${end}`);
				}
				visibleBox[start] = Math.max(visibleBox[start], bounds[start]);
				visibleBox[end] = Math.min(visibleBox[end], bounds[end]);
				if (visibleBox[start] >= visibleBox[end]) return visibleBox;
			}
		}
		return visibleBox;
	}

	function findLayer(element: Element): Element | null {
		return element && getComputedStyle(element).position !== "absolute" ? findLayer(element.parentElement) : element;
	}

	function areOverlapping(first: Box, second: Box): boolean {
		const isIntersecting = AXES.every(
			({ start, end }) => Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE,
		);
		if (!isIntersecting || first.element.contains(second.element)) return false;
		// A control may lie under a positioned element by design, as a day does under a bar and a field under its label.
		const hasControl = [first, second].some(({ element }) => element.matches(CONTROL_SELECTOR));
		return !hasControl || findLayer(first.element) === findLayer(second.element);
	}

	const root = [...document.querySelectorAll(OVERLAY_SELECTOR)].findLast(isVisible) ?? document.body;
	const elements = [...root.querySelectorAll("*")].filter(isVisible);

	const boxes = elements.flatMap(listBoxes).map(clipBox);
	for (const [index, box] of boxes.entries()) {
		for (const otherBox of boxes.slice(index + 1).filter((candidate) => areOverlapping(box, candidate))) {
			faults.add(`${describeElement(box.element)} overlaps ${describeElement(otherBox.element)}`);
		}
	}

	for (const element of elements) {
		const isScrollView = isScrollable(getComputedStyle(element).overflowY) && !element.matches("textarea");
		if (isScrollView && element.clientHeight < Math.min(element.scrollHeight - TOLERANCE, MIN_SCROLL_VIEW_HEIGHT)) {
			faults.add(`The scroll view of ${describeElement(element)} is only ${element.clientHeight} high`);
		}
	}
	return [...faults];
}
