export {MapView} from './MapView';
