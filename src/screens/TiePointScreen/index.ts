export {TiePointScreen} from './TiePointScreen';
