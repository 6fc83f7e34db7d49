import {PointDetail} from '@/components/PointDetail';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {StackScreenProps} from '@/navigation/routes';

export function PointDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PointDetail'>) {
  return (
    <ScreenLayout>
      <ScreenHeader title="Control point" />
      <PointDetail
        pointId={route.params.pointId}
        onSelectPoint={({id}) => navigation.push('PointDetail', {pointId: id})}
        onClose={() => navigation.goBack()}
      />
    </ScreenLayout>
  );
}
