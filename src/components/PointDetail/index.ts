export {PointDetail} from './PointDetail';
