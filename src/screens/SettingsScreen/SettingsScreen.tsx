import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';

import {AboutContent} from '@/components/AboutContent';
import {ListRow} from '@/components/ListRow';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollBody} from '@/components/ScrollBody';
import {SectionHeader} from '@/components/SectionHeader';
import {SplitView} from '@/components/SplitView';
import {TabHeader} from '@/components/TabHeader';
import {useIsTablet} from '@/hooks/useIsTablet';

import {DatasetSection} from './components/DatasetSection';
import {DisplaySection} from './components/DisplaySection';
import {ImportedFileList} from './components/ImportedFileList';

export function SettingsScreen() {
  const navigation = useNavigation();
  const isTablet = useIsTablet();

  return (
    <ScreenLayout>
      <SplitView
        secondary={<AboutContent />}
        primary={
          <>
            <TabHeader title="Settings" />
            <ScrollBody className="gap-5">
              <DisplaySection />
              <DatasetSection />
              <View>
                <SectionHeader title="My points" />
                <ImportedFileList />
              </View>
              {!isTablet && (
                <View>
                  <SectionHeader title="App" />
                  <ListRow
                    title="About Sukat"
                    subtitle="Privacy, parameters and credits"
                    icon={Info}
                    onPress={() => navigation.navigate('About')}
                  />
                </View>
              )}
            </ScrollBody>
          </>
        }
      />
    </ScreenLayout>
  );
}
