export {LotMap} from './LotMap';
