import { strToU8, zipSync } from 'fflate';

/** { serial } is a date or a time: the days since 1899-12-30, shown in a date format. */
type CellValue = string | number | { serial: number } | null;

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
// The number format 22 is "m/d/yy h:mm".
const STYLES_XML =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';

function formatCell(value: CellValue, address: string): string {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'object') return `<c r="${address}" s="1"><v>${value.serial}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function formatRow(values: CellValue[], rowIndex: number): string {
  const rowNumber = rowIndex + 1;
  const cells = values.map((value, index) =>
    formatCell(value, `${COLUMN_LETTERS[index]}${rowNumber}`),
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/** Returns a minimal .xlsx file. A sheet is given as its rows, or as the XML of its rows. */
export function createWorkbook(sheets: Record<string, CellValue[][] | string>): Buffer {
  const entries: Record<string, string> = { 'xl/styles.xml': STYLES_XML };
  let sheetsXml = '';
  let relationshipsXml = `<Relationship Id="styles" Type="${RELATIONSHIP_TYPES}/styles" Target="styles.xml"/>`;
  Object.entries(sheets).forEach(([name, rows], index) => {
    const target = `worksheets/sheet${index + 1}.xml`;
    const rowsXml = typeof rows === 'string' ? rows : rows.map(formatRow).join('');
    entries[`xl/${target}`] = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
    sheetsXml += `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`;
    relationshipsXml += `<Relationship Id="sheet${index}" Type="${RELATIONSHIP_TYPES}/worksheet" Target="${target}"/>`;
  });
  entries['xl/workbook.xml'] =
    `<workbook xmlns:r="${RELATIONSHIP_TYPES}"><sheets>${sheetsXml}</sheets></workbook>`;
  entries['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationshipsXml}</Relationships>`;

  const files = Object.entries(entries).map(([entryPath, xml]) => [entryPath, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}
