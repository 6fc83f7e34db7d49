export {ImportedFileList} from './ImportedFileList';
