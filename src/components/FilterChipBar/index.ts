export {FilterChipBar} from './FilterChipBar';
