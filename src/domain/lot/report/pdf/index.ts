export {createPdf} from './createPdf';
