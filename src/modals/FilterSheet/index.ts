export {FilterSheet} from './FilterSheet';
export {useFilterSheet} from './useFilterSheet';
