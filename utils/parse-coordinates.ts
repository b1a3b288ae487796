import type { Coordinates } from "./distance";

const POINT_NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;
const COMMA_NUMBER = String.raw`([-+]?\d+(?:,\d+)?)`;
const UNSIGNED_NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;

const PAIR_PATTERNS = [
  new RegExp(String.raw`^${POINT_NUMBER}°?(?:\s*[,;]\s+|\s*;|\s+)${POINT_NUMBER}°?$`),
  // A comma with no space separates only numbers that have points: "40,7" is one number.
  /^([-+]?\d+\.\d+)\s*,([-+]?\d+\.\d+)$/,
  new RegExp(String.raw`^${COMMA_NUMBER}°?(?:\s*[,;]\s+|\s*;|\s+)${COMMA_NUMBER}°?$`),
  /^([-+]?\d+,\d+),([-+]?\d+,\d+)$/,
];

/** In order of precedence: a place's own pin comes before the centre of the map view. */
const LINK_PATTERNS = [
  String.raw`!3d${POINT_NUMBER}!4d${POINT_NUMBER}`,
  String.raw`[?&]mlat=${POINT_NUMBER}&mlon=${POINT_NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${POINT_NUMBER},\s*${POINT_NUMBER}`,
  String.raw`/(?:place|search)/${POINT_NUMBER},\s*${POINT_NUMBER}`,
  String.raw`(?:[?&]ll=|/@|geo:(?!0,0\?))${POINT_NUMBER},${POINT_NUMBER}`,
  String.raw`#map=\d+/${POINT_NUMBER}/${POINT_NUMBER}`,
].map((source) => new RegExp(source));

const ANGLE = String.raw`${UNSIGNED_NUMBER}\s*°?\s*(?:${UNSIGNED_NUMBER}\s*'\s*(?:${UNSIGNED_NUMBER}\s*"\s*)?)?`;
const HEMISPHERE_PAIR_PATTERN = new RegExp(`^${ANGLE}([NS])[\\s,;]*${ANGLE}([EW])$`, "i");
const LEADING_HEMISPHERES_PATTERN = /^([NS])\s*(.+?)[\s,;]*([EW])\s*(\d.*)$/i;

function parseNumber(text = "0"): number {
  return Number(text.replace(",", "."));
}

/** `parts` holds degrees, minutes, seconds and the hemisphere letter. */
function parseAngle(parts: readonly (string | undefined)[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.slice(0, 3).map(parseNumber);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = /[SW]/i.test(parts[3] ?? "") ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function parseHemispherePair(text: string): Coordinates | null {
  const parts = text
    .replace(/[″”“]|''/g, '"')
    .replace(/[′’‘]/g, "'")
    .replace(/º/g, "°")
    .replace(LEADING_HEMISPHERES_PATTERN, "$2$1 $4$3")
    .match(HEMISPHERE_PAIR_PATTERN);
  return parts && { lat: parseAngle(parts.slice(1, 5)), lng: parseAngle(parts.slice(5, 9)) };
}

function matchPair(text: string, patterns: readonly RegExp[]): Coordinates | null {
  const match = patterns.map((pattern) => text.match(pattern)).find(Boolean);
  return match ? { lat: parseNumber(match[1]), lng: parseNumber(match[2]) } : null;
}

export function isLink(text: string): boolean {
  return /https?:\/\/|^geo:/i.test(text.trim());
}

/**
 * Reads latitude and longitude from a decimal pair, degrees with minutes and seconds, or a maps
 * link. Returns null when `text` holds no valid pair.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const cleanText = text.trim().replace(/−/g, "-");
  const pairText = cleanText.replace(/^\((.*)\)$/, "$1");
  const pair = isLink(cleanText)
    ? matchPair(cleanText.replace(/%2C/gi, ",").replace(/%20|\+/g, " "), LINK_PATTERNS)
    : (matchPair(pairText, PAIR_PATTERNS) ?? parseHemispherePair(pairText));
  return pair && Math.abs(pair.lat) <= 90 && Math.abs(pair.lng) <= 180 ? pair : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
