export {ImportPointsScreen} from './ImportPointsScreen';
