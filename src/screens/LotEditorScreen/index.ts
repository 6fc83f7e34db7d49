export {LotEditorScreen} from './LotEditorScreen';
