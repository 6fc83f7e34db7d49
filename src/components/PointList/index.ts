export {PointList} from './PointList';
