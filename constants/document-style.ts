import { lightTheme } from "@/constants/theme";

const { colors } = lightTheme;

/**
 * The style of every PDF: `header`, `h1`, `h2`, `table` (totals in `tfoot`) and `footer`, with the
 * classes `columns`, `muted`, `number` and `note`.
 */
export const DOCUMENT_STYLE = `
@page { margin: 40pt; }
body { margin: 0; color: ${colors.text}; font: 13px/1.45 -apple-system, Roboto, sans-serif;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
header, .columns { display: flex; justify-content: space-between; gap: 24px; }
header { margin-bottom: 20px; padding-bottom: 14px; border-bottom: 3px solid ${colors.brand}; }
h1 { margin: 0; font-size: 24px; letter-spacing: -0.4px; }
h2 { margin: 18px 0 4px; color: ${colors.textSecondary}; font-size: 11px; letter-spacing: 0.6px;
  text-transform: uppercase; }
p { margin: 2px 0; }
table { width: 100%; margin-top: 18px; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 8px 10px; text-align: left; vertical-align: top; }
thead th { background: ${colors.inset}; color: ${colors.textSecondary}; font-size: 11px; }
tbody td { border-bottom: 1px solid ${colors.border}; }
tfoot { display: table-row-group; }
tfoot tr:last-child { font-size: 16px; font-weight: 700; }
footer { margin-top: 28px; font-size: 11px; }
footer, .muted { color: ${colors.textSecondary}; }
.number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.note { padding: 10px 12px; border-radius: 8px; background: ${colors.inset}; white-space: pre-wrap; }
`;
