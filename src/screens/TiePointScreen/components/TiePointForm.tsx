import Crosshair from 'lucide-react-native/icons/crosshair';
import {type ComponentRef, type ReactNode, useRef, useState} from 'react';

import {ActionBar} from '@/components/ActionBar';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {ScrollBody} from '@/components/ScrollBody';
import {SplitView} from '@/components/SplitView';
import {TypedTiePointCard} from '@/components/TypedTiePointCard';
import type {Lot, TiePoint} from '@/domain/lot';
import {typedTiePointSchema} from '@/domain/lot/tiePointEntry';
import {useIsTablet} from '@/hooks/useIsTablet';

import {useTiePointForm} from '../useTiePointForm';
import {TiePointFields} from './TiePointFields';

interface TiePointFormProps {
  header: ReactNode;
  lot: Lot;
  onChoose: (tiePoint: TiePoint) => void;
}

export function TiePointForm({header, lot, onChoose}: TiePointFormProps) {
  const isTablet = useIsTablet();
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);
  const tiePointForm = useTiePointForm(lot);
  const {form, entry, isEdited} = tiePointForm;
  // A restored draft could be mistaken for the lot's own tie point.
  const [isRestoredDraft] = useState(isEdited);
  const {data: tiePoint} = typedTiePointSchema.safeParse(entry);
  const preview = tiePoint && (
    <TypedTiePointCard
      tiePoint={tiePoint}
      isFromWgs84={entry.datum === 'WGS84'}
    />
  );

  function submitEntry() {
    void form.handleSubmit(onChoose, ({datum, zone}) => {
      // An invalid text field takes the focus. These two cannot, and may be out of view.
      if (datum) {
        scrollRef.current?.scrollTo({y: 0});
      } else if (zone) {
        scrollRef.current?.scrollToEnd();
      }
    })();
  }

  return (
    <SplitView
      primary={
        <>
          {header}
          <ScrollBody ref={scrollRef} className="gap-3">
            {isRestoredDraft && isEdited && (
              <Notice
                tone="warning"
                title="Not used yet"
                message="You typed these values earlier. The lot does not have them."
              />
            )}
            <TiePointFields tiePointForm={tiePointForm} />
            {!isTablet && preview}
          </ScrollBody>
          <ActionBar>
            <Button
              label="Use as tie point"
              onPress={submitEntry}
              className="flex-1"
            />
          </ActionBar>
        </>
      }
      secondary={
        preview ? (
          <ScrollBody className="w-full max-w-[560px] self-center pt-5">
            {preview}
          </ScrollBody>
        ) : (
          <EmptyState
            icon={Crosshair}
            title="No position yet"
            message="Enter the monument’s name, datum and coordinates to check them here."
          />
        )
      }
    />
  );
}
