export {CornerTable} from './CornerTable';
