export {LotPlot} from './LotPlot';
