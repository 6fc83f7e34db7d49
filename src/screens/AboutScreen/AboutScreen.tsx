import {AboutContent} from '@/components/AboutContent';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';

export function AboutScreen() {
  return (
    <ScreenLayout>
      <ScreenHeader title="About" />
      <AboutContent />
    </ScreenLayout>
  );
}
