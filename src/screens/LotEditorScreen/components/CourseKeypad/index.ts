export {CourseKeypad} from './CourseKeypad';
