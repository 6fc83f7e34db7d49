import {Separator} from './Separator';

/** The hairline between the rows of a list that spans the screen. */
export function InsetSeparator() {
  return <Separator className="mx-5" />;
}
