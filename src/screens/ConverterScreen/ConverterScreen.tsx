import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {type ComponentRef, useEffect, useRef} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollBody} from '@/components/ScrollBody';
import {SplitView} from '@/components/SplitView';
import {TabHeader} from '@/components/TabHeader';
import {getEntryOrigin, isEntryAtPoint} from '@/domain/converter';
import {useIsTablet} from '@/hooks/useIsTablet';
import type {TabScreenProps} from '@/navigation/routes';

import {ConversionCard} from './components/ConversionCard';
import {ConverterForm} from './components/ConverterForm';
import {useConverter} from './useConverter';
import {useOutputFormat} from './useOutputFormat';
import {useSentPoint} from './useSentPoint';

export function ConverterScreen(props: TabScreenProps<'Converter'>) {
  const isTablet = useIsTablet();
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);
  const converter = useConverter();
  const outputFormat = useOutputFormat();
  const sentPoint = useSentPoint(props, converter.loadPoint);
  const sourcePoint =
    sentPoint && isEntryAtPoint(converter.entry, sentPoint) ? sentPoint : null;
  const {conversion, pasteError, pasted} = converter.outcome;

  // The notices for these are above the fields.
  useEffect(() => {
    if (sourcePoint || pasteError || pasted) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [sourcePoint, pasteError, pasted]);

  const result = conversion && (
    <ConversionCard
      conversion={conversion}
      origin={getEntryOrigin(converter.entry, sourcePoint)}
      onSwap={() => converter.swapResult(conversion)}
      {...outputFormat}
    />
  );

  return (
    <ScreenLayout>
      <SplitView
        primary={
          <>
            <TabHeader title="Converter">
              <Button
                variant="text"
                icon={ClipboardPaste}
                label="Paste"
                onPress={converter.pasteClipboard}
              />
            </TabHeader>
            <ScrollBody ref={scrollRef} className="gap-3">
              <ConverterForm converter={converter} sourcePoint={sourcePoint} />
              {!isTablet && result && (
                <View
                  onLayout={({nativeEvent}) =>
                    scrollRef.current?.scrollTo({y: nativeEvent.layout.y})
                  }>
                  {result}
                </View>
              )}
            </ScrollBody>
          </>
        }
        secondary={
          result ? (
            <ScrollBody className="w-full max-w-[560px] self-center pt-5">
              {result}
            </ScrollBody>
          ) : (
            <EmptyState
              icon={ArrowLeftRight}
              title="No result yet"
              message="Type or paste a position, then tap Convert."
            />
          )
        }
      />
    </ScreenLayout>
  );
}
