import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';

import {IconButton} from '@/components/IconButton';
import {useOpenLot} from '@/hooks/useOpenLot';
import {ShareLotSheet} from '@/modals/ShareLotSheet';

export function ShareButton() {
  const {lot} = useOpenLot();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={Share2}
        label="Share"
        variant="tonal"
        onPress={() => setIsSheetVisible(true)}
      />
      <ShareLotSheet
        lot={lot}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
