export {StakeOutScreen} from './StakeOutScreen';
