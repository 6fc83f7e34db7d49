import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {TiePointBadges} from '@/components/TiePointBadges';
import {formatZone} from '@/domain/geodesy';
import {type TiePoint, formatTiePointName} from '@/domain/lot';

interface TiePointStatusProps {
  /** Chosen in this review. */
  confirmed: TiePoint | null;
  /** The open lot's own tie point. */
  current: TiePoint | null;
  onRemove: () => void;
}

export function TiePointStatus({
  confirmed,
  current,
  onRemove,
}: TiePointStatusProps) {
  if (confirmed) {
    return (
      <Notice
        tone="success"
        title={`Tied to ${formatTiePointName(confirmed)}`}
        message={`${confirmed.datum} · ${formatZone(confirmed.zone)}`}>
        <TiePointBadges tiePoint={confirmed} />
        <Button
          variant="text"
          label="Remove"
          accessibilityLabel="Remove the tie point"
          onPress={onRemove}
          className="-mb-2 self-start"
        />
      </Notice>
    );
  }
  return current ? (
    <Notice
      tone="warning"
      title={`The lot stays tied to ${formatTiePointName(current)}`}
      message="Check that this is the monument on the title."
    />
  ) : (
    <Text variant="caption">
      No tie point chosen. You can also choose it later, in the lot.
    </Text>
  );
}
