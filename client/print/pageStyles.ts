import { PALETTES } from '@/theme/palettes';

import type { Markup } from './html';

const colors = PALETTES.light;

// The page has its own margins, since iOS takes none from @page. Its fixed height also fits US
// Letter, which Android's dialog may preselect. The rows share the height that the header and the
// footer leave, and each line height is explicit, so the phone's fonts cannot add a page.
// The body's font size of 0 hides the banner that npm writes into a redirected output.
export const PAGE_STYLES: Markup = {
  source: `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body { font-size: 0; line-height: 0; background: ${colors.surface}; }
main, table {
  font: 9pt/1.25 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${colors.text};
}
main {
  display: flex; flex-direction: column;
  min-width: 195mm; max-width: 210mm; height: 275mm; margin: 0 auto; padding: 14mm 11mm 0;
}

header { display: flex; align-items: center; margin-bottom: 3.5mm; }
header svg { flex: none; width: 14mm; height: 14mm; }
.star { fill: none; stroke: ${colors.gold}; stroke-width: 1.5; }
.crescent { fill: ${colors.header}; }
.mosque { flex: 1; min-width: 0; padding: 0 4mm; overflow-wrap: anywhere; }
.mosque > * { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
.mosque h1 { -webkit-line-clamp: 4; font-size: 14pt; color: ${colors.header}; }
.mosque p { -webkit-line-clamp: 3; }
.month { max-width: 38%; text-align: end; }
.month h2 { font-size: 21pt; color: ${colors.header}; }
.month b { color: ${colors.green}; }
header p { line-height: 1.4; color: ${colors.secondaryText}; }

table { flex: 1; width: 100%; border-collapse: collapse; }
table { border-top: 1.5pt solid ${colors.header}; border-bottom: 1.5pt solid ${colors.header}; }
th, td { padding: 0 0.7mm; text-align: center; }
thead { border-bottom: 1pt solid ${colors.header}; }
th { height: 6mm; font-size: 8pt; color: ${colors.header}; }
td { font-size: 10pt; line-height: 4.4mm; white-space: nowrap; }
tbody tr + tr { border-top: 0.5pt solid ${colors.divider}; }
.friday { background: ${colors.greenTint}; }
.friday .weekday, td.iqama.juma { font-weight: bold; color: ${colors.green}; }
.date { text-align: start; }
td.date { width: 1%; padding-inline-end: 2mm; font-size: 8pt; }
td.date b { display: inline-block; min-width: 4.2mm; font-size: 10pt; text-align: end; }
tr > .date:first-child { padding-inline-start: 1.5mm; }
td.hijri { font-size: 7.5pt; color: ${colors.green}; }
td.hijri b { font-weight: normal; }
td > * { line-height: 0; }
sup { font-size: 6.5pt; font-weight: bold; }
.start { width: 8.5%; }
.fasting { background: ${colors.goldTint}; font-weight: bold; }
.fasting { border-left: 1pt solid ${colors.gold}; border-right: 1pt solid ${colors.gold}; }
th.fasting { width: 11%; padding: 1mm 0.7mm; border-top: 1pt solid ${colors.gold}; }
th.fasting { font-weight: normal; }
th.fasting b { display: block; font-size: 9.5pt; }
td.fasting { font-size: 11pt; }
.iqama { width: 6%; font-weight: normal; color: ${colors.secondaryText}; }
th.iqama { font-size: 7pt; }
td.iqama { font-size: 8.5pt; }
.start + .iqama, .iqamas { border-inline-start: 1pt solid ${colors.header}; }
.holiday-mark { width: 2.8mm; height: 2.8mm; margin: -0.3mm 0.3mm; fill: ${colors.gold}; }

.lists { display: flex; margin: 3mm 0 2mm; font-size: 8.5pt; }
.lists section { flex: auto; }
.lists section + section { margin-inline-start: 6mm; }
.lists h3 { margin-bottom: 1mm; border-bottom: 1pt solid ${colors.gold}; }
.lists h3 { font-size: 9.5pt; line-height: 1.5; color: ${colors.green}; }
dl { display: grid; grid-template-columns: auto 1fr; align-items: baseline; column-gap: 3mm; }
dd { font-weight: bold; }
dd:only-of-type { font-size: 11pt; }
footer > p { font-size: 7.5pt; color: ${colors.secondaryText}; }

td.start:lang(ar) { font-size: 11.5pt; }
td.iqama:lang(ar) { font-size: 10pt; }
th.iqama:lang(ar), sup:lang(ar), footer > p:lang(ar) { font-size: 8.5pt; }
`,
};
