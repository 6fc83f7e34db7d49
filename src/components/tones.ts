import type {ColorName} from '@/constants/tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

interface ToneStyle {
  backgroundClass: string;
  textClass: string;
  color: ColorName;
}

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: {
    backgroundClass: 'bg-muted',
    textClass: 'text-secondary',
    color: 'secondary',
  },
  primary: {
    backgroundClass: 'bg-primary-tint',
    textClass: 'text-primary',
    color: 'primary',
  },
  success: {
    backgroundClass: 'bg-success-tint',
    textClass: 'text-success',
    color: 'success',
  },
  warning: {
    backgroundClass: 'bg-warning-tint',
    textClass: 'text-warning',
    color: 'warning',
  },
  danger: {
    backgroundClass: 'bg-danger-tint',
    textClass: 'text-danger',
    color: 'danger',
  },
};
