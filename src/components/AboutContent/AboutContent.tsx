import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {View} from 'react-native';

import packageManifest from '../../../package.json';
import {AppMark} from '../AppMark';
import {Notice} from '../Notice';
import {ScrollBody} from '../ScrollBody';
import {Text} from '../Text';
import {CreditsSection} from './CreditsSection';
import {ParametersSection} from './ParametersSection';

/** Fills the About screen on a phone, and the second pane of Settings on a tablet. */
export function AboutContent() {
  return (
    <ScrollBody className="w-full max-w-[600px] gap-5 self-center pt-6">
      <View className="items-center">
        <AppMark />
        <Text variant="display" role="heading" className="pt-3">
          Sukat
        </Text>
        <Text className="text-secondary">
          App version {packageManifest.version}
        </Text>
      </View>
      <Notice
        tone="success"
        icon={ShieldCheck}
        title="No data is collected"
        message="There is no account, no analytics and no upload. Your lots, points and location stay on this device. Sukat goes online only for map tiles and when you check for an update."
      />
      <ParametersSection />
      <CreditsSection />
    </ScrollBody>
  );
}
