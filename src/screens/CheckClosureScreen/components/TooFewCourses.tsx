import {useNavigation} from '@react-navigation/native';
import Pentagon from 'lucide-react-native/icons/pentagon';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';

export function TooFewCourses() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Pentagon}
      title="Nothing to check yet"
      message="Closure needs at least three boundary courses. The tie line does not count.">
      <Button
        label="Add courses"
        onPress={() => navigation.goBack()}
        className="px-6"
      />
    </EmptyState>
  );
}
