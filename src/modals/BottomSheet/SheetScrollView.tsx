import {type ReactNode, useRef} from 'react';
import {ScrollView, TextInput, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

/** Space under a field for two lines of error text. */
const ERROR_CLEARANCE = 48;

/**
 * Keeps the focused field and its error in view. The sheet shrinks above the
 * keyboard, so KeyboardAwareScrollView would count the keyboard's height twice.
 */
export function SheetScrollView({children}: {children: ReactNode}) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  function revealFocusedInput() {
    if (!KeyboardController.isVisible() || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + ERROR_CLEARANCE - viewportHeight.current;
        scrollRef.current?.scrollTo({
          y: Math.max(0, Math.min(top, offset)),
          animated: false,
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealFocusedInput}
      onLayout={event => {
        viewportHeight.current = event.nativeEvent.layout.height;
        revealFocusedInput();
      }}>
      <View
        ref={contentRef}
        onFocus={revealFocusedInput}
        className="gap-4 px-5 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
