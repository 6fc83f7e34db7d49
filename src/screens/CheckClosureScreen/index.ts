export {CheckClosureScreen} from './CheckClosureScreen';
