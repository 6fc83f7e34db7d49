import {useNavigation} from '@react-navigation/native';

import type {Lot} from '@/domain/lot';

import {Notice} from '../Notice';

/** Names the input that a lot still needs before its corners have coordinates. */
export function MissingCornersNotice({lot}: {lot: Lot}) {
  const navigation = useNavigation();

  return lot.tiePoint ? (
    <Notice
      tone="neutral"
      title="No corners yet"
      message={
        lot.tieLine
          ? 'Add the boundary courses. Each one starts at a corner.'
          : 'Add the tie line, from the tie point to corner 1.'
      }
      className="mx-5 my-3"
    />
  ) : (
    <Notice
      tone="primary"
      title="Choose a tie point"
      message="Corners take their coordinates from the tie point and the tie line."
      onPress={() => navigation.navigate('TiePoint')}
      className="mx-5 my-3"
    />
  );
}
