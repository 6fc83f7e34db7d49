export {LotListScreen} from './LotListScreen';
