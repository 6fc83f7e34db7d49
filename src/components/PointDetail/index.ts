export {PointActionBar} from './PointActionBar';
export {PointDetail} from './PointDetail';
