import {useAtom} from 'jotai';

import {pointFilterAtom} from '@/atoms/pointFilterAtom';
import {MAX_QUERY_LENGTH} from '@/domain/search';

import {SearchField} from './SearchField';

interface PointSearchFieldProps {
  isFloating?: boolean;
  className?: string;
}

/** Edits the text of the shared filter. */
export function PointSearchField(props: PointSearchFieldProps) {
  const [filter, setFilter] = useAtom(pointFilterAtom);
  return (
    <SearchField
      label="Search monument or town"
      maxLength={MAX_QUERY_LENGTH}
      value={filter.text}
      onChangeText={text => setFilter({...filter, text})}
      {...props}
    />
  );
}
