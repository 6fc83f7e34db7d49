import {useAtomValue} from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {type ComponentRef, useRef, useState} from 'react';

import {angleFormatAtom} from '@/atoms/settingsAtoms';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollBody} from '@/components/ScrollBody';
import {SplitView} from '@/components/SplitView';
import {TabHeader} from '@/components/TabHeader';
import {isEntryAtPoint} from '@/domain/converter';
import {useIsTablet} from '@/hooks/useIsTablet';
import type {TabScreenProps} from '@/navigation/routes';

import {ConversionCard} from './components/ConversionCard';
import {ConverterForm} from './components/ConverterForm';
import {useConverter} from './useConverter';
import {useSentPoint} from './useSentPoint';

/** Follows the default in Settings until the user overrides it, and again when that default changes. */
function useOutputFormat() {
  const defaultFormat = useAtomValue(angleFormatAtom);
  const [override, setOverride] = useState({
    defaultFormat,
    format: defaultFormat,
  });
  return {
    angleFormat:
      override.defaultFormat === defaultFormat
        ? override.format
        : defaultFormat,
    onChangeAngleFormat: (format: typeof defaultFormat) =>
      setOverride({defaultFormat, format}),
  };
}

export function ConverterScreen(props: TabScreenProps<'Converter'>) {
  const isTablet = useIsTablet();
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);
  const converter = useConverter();
  const outputFormat = useOutputFormat();
  const sentPoint = useSentPoint(props, point => {
    converter.loadPoint(point);
    scrollRef.current?.scrollTo({y: 0, animated: false});
  });
  const sourcePoint =
    sentPoint && isEntryAtPoint(converter.entry, sentPoint) ? sentPoint : null;
  const {conversion} = converter.outcome;

  const result = conversion && (
    <ConversionCard
      conversion={conversion}
      sourcePoint={sourcePoint}
      onSwap={() => converter.swapResult(conversion)}
      {...outputFormat}
    />
  );
  const inlineResult = !isTablet && result;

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
            <ScrollBody
              ref={scrollRef}
              className="gap-3"
              onContentSizeChange={() => {
                if (inlineResult) {
                  scrollRef.current?.scrollToEnd();
                }
              }}>
              <ConverterForm converter={converter} sourcePoint={sourcePoint} />
              {inlineResult}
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
