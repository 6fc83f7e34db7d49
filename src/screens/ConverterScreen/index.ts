export {ConverterScreen} from './ConverterScreen';
