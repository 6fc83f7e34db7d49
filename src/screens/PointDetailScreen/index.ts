export {PointDetailScreen} from './PointDetailScreen';
