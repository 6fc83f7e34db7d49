import {useAtom} from 'jotai';
import {useWindowDimensions} from 'react-native';

import {pointFilterAtom} from '@/atoms/pointFilterAtom';
import {MAX_QUERY_LENGTH} from '@/domain/search';

import {SearchField} from './SearchField';

const LABEL = 'Search monument or town';
/** In a narrower window, large text clips the label. */
const FULL_LABEL_MIN_WIDTH = 360;

interface PointSearchFieldProps {
  isFloating?: boolean;
  className?: string;
}

/** Edits the text of the shared filter. */
export function PointSearchField(props: PointSearchFieldProps) {
  const [filter, setFilter] = useAtom(pointFilterAtom);
  const {width} = useWindowDimensions();
  return (
    <SearchField
      label={LABEL}
      placeholder={width < FULL_LABEL_MIN_WIDTH ? 'Monument or town' : LABEL}
      maxLength={MAX_QUERY_LENGTH}
      value={filter.text}
      onChangeText={text => setFilter({...filter, text})}
      {...props}
    />
  );
}
