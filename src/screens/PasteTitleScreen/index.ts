export {PasteTitleScreen} from './PasteTitleScreen';
