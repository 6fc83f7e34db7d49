import Papa from 'papaparse';

import {createCornerTable, createCourseTable} from './tables';
import type {LotReport, ReportTable} from './types';

/** Without it, Excel reads UTF-8 as Windows-1252 and garbles ° and ñ. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A cell that a spreadsheet would evaluate. A negative number is not one. */
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?$)[=+\-@]/;

function listRows({columns, rows}: ReportTable): string[][] {
  return [columns.map(({title}) => title), ...rows];
}

export function formatCsv(report: LotReport): string {
  const rows = [
    ...report.fields.map(({label, value, unit}) =>
      unit ? [label, value, unit] : [label, value],
    ),
    ...report.notes.map(({text}) => ['Note', text]),
    [],
    ...listRows(createCourseTable(report)),
    [],
    ...listRows(createCornerTable(report)),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}
