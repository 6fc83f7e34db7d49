export {ShareLotSheet} from './ShareLotSheet';
