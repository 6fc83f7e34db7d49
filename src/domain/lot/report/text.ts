import {formatDistance, formatQuantity} from '../traverse';
import {TIE_POINT_ID} from './createReport';
import {formatSummaryLines} from './fields';
import {createCornerTable, createCourseTable} from './tables';
import type {LotReport, ReportCourse, ReportTable} from './types';

/** Returns the title line, then a line for each row, padded for a monospaced font. */
function formatTableLines({columns, rows}: ReportTable): string[] {
  const allRows = [columns.map(({title}) => title), ...rows];
  const widths = columns.map((_, index) =>
    Math.max(...allRows.map(row => row[index]?.length ?? 0)),
  );
  return allRows.map(row =>
    row
      .map((cell, index) => {
        const width = widths[index] ?? 0;
        return columns[index]?.isNumeric
          ? cell.padStart(width)
          : cell.padEnd(width);
      })
      .join('  ')
      .trimEnd(),
  );
}

/** `N. 04°00′ E., 107.00 m.` */
function formatProseCourse({bearingText, distance}: ReportCourse): string {
  return `${bearingText.replace(/\b[NSEW]\b/g, '$&.')}, ${formatDistance(distance)}.`;
}

function formatAreaClause({
  computation: {area, areaComparison, isAreaUnreliable},
}: LotReport): string {
  const statedArea = formatQuantity(
    areaComparison?.declaredArea ?? area ?? 0,
    2,
  );
  const qualifier = isAreaUnreliable && !areaComparison ? ' (unreliable)' : '';
  return `containing an area of ${statedArea} square meters${qualifier}, more or less.`;
}

function formatDescriptionLines(report: LotReport): string[] {
  const {name, courses, tiePointText, bearingBasis} = report;
  const tieLine = courses.find(({from}) => from === TIE_POINT_ID);
  const tieClause = tieLine
    ? `, being ${formatProseCourse(tieLine)} from ${tiePointText ?? 'the tie point'}`
    : '';
  return [
    `A parcel of land (${name}).`,
    `Beginning at a point marked "1" on plan${tieClause};`,
    ...courses
      .filter(course => course !== tieLine)
      .map(course => {
        const destination =
          course.to === '1' ? 'the point of beginning' : `point ${course.to}`;
        return `thence ${formatProseCourse(course)} to ${destination};`;
      }),
    `${formatAreaClause(report)} Bearings ${bearingBasis}.`,
  ];
}

export function formatText(report: LotReport): string {
  const labelWidth =
    Math.max(...report.fields.map(({label}) => label.length)) + 2;
  const sections = {
    'LOT COMPUTATION': formatSummaryLines(report, labelWidth),
    COURSES: formatTableLines(createCourseTable(report)),
    CORNERS: formatTableLines(createCornerTable(report)),
    'TECHNICAL DESCRIPTION': formatDescriptionLines(report),
  };
  return Object.entries(sections)
    .map(([heading, lines]) => `${heading}\n\n${lines.join('\n')}\n`)
    .join('\n');
}
