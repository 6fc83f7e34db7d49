import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import type {TiePointSuggestion} from '@/domain/lot/titleReview';

import {StatusLine} from './StatusLine';

export function SuggestionEvidence({
  suggestion: {matchesSurvey, matchesTown},
}: {
  suggestion: TiePointSuggestion;
}) {
  if (matchesSurvey && matchesTown) {
    return (
      <StatusLine
        icon={CircleCheck}
        tone="success"
        text="Same ID, survey number and town"
      />
    );
  }
  if (matchesSurvey === false) {
    return (
      <StatusLine
        icon={CircleAlert}
        tone="warning"
        text="Same ID and town, but another survey number"
      />
    );
  }
  return matchesSurvey || matchesTown ? (
    <StatusLine
      icon={Info}
      tone="neutral"
      text={`Same ID and ${matchesSurvey ? 'survey number' : 'town name'}`}
    />
  ) : (
    <StatusLine icon={CircleAlert} tone="warning" text="Only the ID matches" />
  );
}
