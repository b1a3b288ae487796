// Imitates the system font size, which react-native-web ignores.
import { Dimensions, type TextProps } from "react-native";

type ScalingProps = Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier">;

interface Fiber {
  type: unknown;
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

const UNSCALED_TEXT_SELECTOR =
  ":is([dir], [dir] > span[style*=font-size], input, textarea):not(html, [data-font-scale])";

let fontScale = 1;

// Registered before the app's listeners, which therefore read the changed value.
Dimensions.addEventListener("change", ({ window }) => {
  window.fontScale = fontScale;
});

/** Reads the props of the `Text` or `TextInput` that rendered `element`. The DOM omits them. */
function getScalingProps(element: HTMLElement): ScalingProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  let fiber: Fiber | null = fiberEntry?.[1].return;
  let props: ScalingProps = {};
  while (fiber && typeof fiber.type !== "string") {
    props = { ...fiber.memoizedProps, ...props };
    if (props.maxFontSizeMultiplier) break;
    fiber = fiber.return;
  }
  return props;
}

function scaleNewText(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR)];
  for (const element of elements) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = getScalingProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.fontScale = String(scale);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Lasts until the next restart, and can be called once before it. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport!.dispatchEvent(new Event("resize"));
  scaleNewText();
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
