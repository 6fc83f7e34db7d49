export {AngleFormatControl} from './AngleFormatControl';
export {GeographicFields} from './GeographicFields';
export {GridFields} from './GridFields';
export {HeightField} from './HeightField';
export {PasteErrorNotice} from './PasteErrorNotice';
export {ZoneField} from './ZoneField';
export {ZONE_SEGMENTS} from './zoneSegments';
export {ZoneWarningNotice} from './ZoneWarningNotice';
