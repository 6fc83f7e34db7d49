export {DatasetGate} from './DatasetGate';
