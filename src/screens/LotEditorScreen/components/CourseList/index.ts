export {CourseList, type CourseListProps} from './CourseList';
