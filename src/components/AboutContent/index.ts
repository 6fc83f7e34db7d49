export {AboutContent} from './AboutContent';
