import { darkTheme, lightTheme, tones } from "@/constants/theme";

const MIN_CONTRAST = 4.5;

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineTokens(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineTokens(
    ["text", "textSecondary", "accent", "success", "warning", "danger", "info"],
    ["page", "card", "inset"],
  ),
  ...combineTokens(["placeholder"], ["page", "card"]),
  ...combineTokens(["text", "textSecondary"], ["segment", "border"]),
  ...combineTokens(
    ["onHero", "onHeroSecondary", "onHeroAccent", "onHeroSuccess", "onHeroDanger"],
    ["hero", "heroEnd"],
  ),
  ...combineTokens(
    ["onFill"],
    ["accentFill", "dangerFill", "pinFresh", "pinStale", "pinOld", "pinCluster"],
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ["onHero", "heroInset"],
  ["onSelected", "selected"],
];

test("the contrast formula gives WCAG's 21 for black on white", () => {
  expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])(
  "every text colour of the %s theme has a contrast of 4.5 on its surfaces",
  (_name, { colors }) => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        getContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  },
);
