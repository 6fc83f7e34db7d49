export {BottomSheet} from './BottomSheet';
export {useSheetAction} from './useSheetAction';
