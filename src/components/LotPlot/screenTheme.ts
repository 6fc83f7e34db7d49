import type {ColorName} from '@/constants/tokens';
import type {PlotTheme} from '@/domain/lot/plot';

export const SCREEN_THEME: PlotTheme<ColorName> = {
  layers: {
    grid: {stroke: 'border', strokeWidth: 1},
    lotFill: {fill: 'accent', fillOpacity: 0.1},
    tieLine: {stroke: 'secondary', strokeWidth: 1.5, dashes: [5, 5]},
    tieBreak: {stroke: 'secondary', strokeWidth: 1.5},
    proposedBoundary: {stroke: 'success', strokeWidth: 2, dashes: [6, 5]},
    boundary: {stroke: 'accent', strokeWidth: 2.5},
    closingCourse: {stroke: 'accent', strokeWidth: 2.5, dashes: [7, 7]},
    selection: {stroke: 'primary', strokeWidth: 5},
    gap: {stroke: 'danger', strokeWidth: 2, dashes: [3, 5]},
    leaders: {stroke: 'secondary', strokeWidth: 1},
    monument: {fill: 'surface', stroke: 'primary', strokeWidth: 2},
    monumentDot: {fill: 'primary'},
    cornerDots: {fill: 'surface', stroke: 'accent', strokeWidth: 1.5},
    gapEnd: {fill: 'danger'},
    cornerBadges: {fill: 'surface', stroke: 'accent', strokeWidth: 2},
    scaleBar: {stroke: 'foreground', strokeWidth: 1.5},
    northArrow: {fill: 'foreground'},
  },
  labelColors: {
    corner: 'foreground',
    course: 'foreground',
    selection: 'primary',
    tie: 'secondary',
    gap: 'danger',
    caption: 'foreground',
    legend: 'foreground',
  },
};
