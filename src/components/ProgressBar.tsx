import {View} from 'react-native';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps) {
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 self-stretch overflow-hidden rounded-full bg-primary-tint">
      <View
        className="h-full rounded-full bg-primary"
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
