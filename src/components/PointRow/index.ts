export {PointRow} from './PointRow';
