import type { Page } from "@playwright/test";
import { FONT_SCALE_PROPERTY } from "../../../dev/app/browser-font-scale-protocol";

/** What react-native-web renders for `Text`, nested `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span[style*="font-size"]';

/** Yoga's defaults for `Text`: it wraps at its parent's width, and does not shrink to make room for its siblings. */
const NATIVE_TEXT_CSS = ':where([dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100% }';

const preparedPages = new WeakSet<Page>();

/** Applies a system text size as a phone does. react-native-web has no text scaling of its own. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
	if (!preparedPages.has(page)) {
		preparedPages.add(page);
		await page.addStyleTag({ content: NATIVE_TEXT_CSS });
		await page.evaluate(bindTextSizes, { selector: TEXT_SELECTOR, scaleProperty: FONT_SCALE_PROPERTY });
	}
	await page.evaluate(
		([property, value]) => {
			document.documentElement.style.setProperty(property, value);
			visualViewport.dispatchEvent(new Event("resize"));
		},
		[FONT_SCALE_PROPERTY, String(fontScale)],
	);
}

/** Runs in the page. Multiplies the size of every present and future text element by `scaleProperty`. */
function bindTextSizes({ selector, scaleProperty }: { selector: string; scaleProperty: string }): void {
	// The scaling props never reach the DOM, so they are read from the React components above the element.
	function findProp(element: HTMLElement, name: string) {
		const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
		if (!fiberKey) throw new Error(`No React fiber was found on the text element "${element.textContent}".`);
		for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
			if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
		}
	}

	function listScaledStyles(element: HTMLElement) {
		if (findProp(element, "allowFontScaling") === false) return [];
		const maxScale = findProp(element, "maxFontSizeMultiplier") || "infinity";
		return ["font-size", "line-height"]
			.filter((property) => !element.style.getPropertyValue(property).includes(scaleProperty))
			.map((property) => ({ property, baseSize: getComputedStyle(element).getPropertyValue(property) }))
			.filter(({ baseSize }) => baseSize.endsWith("px"))
			.map(({ property, baseSize }) => ({
				element,
				property,
				value: `calc(${baseSize} * min(var(${scaleProperty}, 1), ${maxScale}))`,
			}));
	}

	function bindUnscaledSizes(): void {
		const elements = [...document.querySelectorAll<HTMLElement>(selector)];
		for (const { element, property, value } of elements.flatMap(listScaledStyles)) {
			element.style.setProperty(property, value);
		}
	}

	bindUnscaledSizes();
	// React adds elements, and overwrites the bound size of an element whose own size changes.
	new MutationObserver((records) => {
		if (records.some(({ type, target }) => type === "childList" || (target as Element).matches(selector)))
			bindUnscaledSizes();
	}).observe(document.body, { subtree: true, childList: true, attributeFilter: ["style"] });
}
