import {match} from 'ts-pattern';

import {COLORS, FONT_FAMILIES} from '@/constants/tokens';
import type {Lot} from '@/domain/lot';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  type LotReport,
  createDxf,
  createFileName,
  createReport,
  formatCsv,
  formatKml,
  formatText,
} from '@/domain/lot/report';
import type {FileStore} from '@/services/FileStore';
import type {SharedFile} from '@/services/ShareSheet';

async function renderPdf(
  report: LotReport,
  fileStore: FileStore,
): Promise<Uint8Array> {
  const [{createPdf}, regular, semibold, mono] = await Promise.all([
    // Imported here, so that pdf-lib and fontkit are not evaluated at launch.
    import('@/domain/lot/report/pdf'),
    fileStore.readFont(FONT_FAMILIES.sans),
    fileStore.readFont(FONT_FAMILIES['sans-semibold']),
    fileStore.readFont(FONT_FAMILIES.mono),
  ]);
  return createPdf(report, {
    fonts: {regular, semibold, mono},
    colors: COLORS.light,
  });
}

export async function writeLotExport(
  lot: Lot,
  format: ExportFormat,
  fileStore: FileStore,
): Promise<SharedFile> {
  const report = createReport(lot, new Date());
  const content = await match(format)
    .with('pdf', () => renderPdf(report, fileStore))
    .with('txt', () => formatText(report))
    .with('csv', () => formatCsv(report))
    .with('kml', () => formatKml(report))
    .with('dxf', () => createDxf(report))
    .exhaustive();
  const fileName = createFileName(report.name, format);
  const uri = await fileStore.writeExport(fileName, content);
  return {uri, fileName, mimeType: EXPORT_FORMATS[format].mimeType};
}
