import {
  type ParseResult,
  type PastedCoordinates,
  parseCoordinateText,
} from '@/domain/geodesy';
import {useServices} from '@/services/ServicesContext';

/** Passes a pasted position, or the reason that it was refused, to `onPaste`. */
export function useCoordinatePaste(
  onPaste: (result: ParseResult<PastedCoordinates>) => void,
) {
  const {clipboard} = useServices();

  /** Returns false for text with no position in it, which is ordinary input for one field. */
  function pasteText(text: string): boolean {
    const result = parseCoordinateText(text);
    if (result) {
      onPaste(result);
    }
    return result !== null;
  }

  function pasteClipboard(): void {
    clipboard.readText().then(
      text =>
        onPaste(
          parseCoordinateText(text) ?? {
            error: 'The clipboard holds no pair of coordinates',
          },
        ),
      () =>
        onPaste({
          error:
            'The clipboard could not be read. Paste into the first field instead',
        }),
    );
  }

  return {pasteText, pasteClipboard};
}
