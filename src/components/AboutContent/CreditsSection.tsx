import {View} from 'react-native';

import {useDatasetMeta} from '@/hooks/useDatasetMeta';
import {useServices} from '@/services/ServicesContext';

import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';
import {SectionHeader} from '../SectionHeader';

export function CreditsSection() {
  const {data: meta} = useDatasetMeta();
  const tileAttribution = useServices().tileSource.getTileLayer()?.attribution;

  return (
    <View>
      <SectionHeader title="Credits" />
      <RowGroup>
        {meta && <ListRow title="Control points" subtitle={meta.attribution} />}
        <ListRow
          title="Place names"
          subtitle="GeoNames, geonames.org (CC BY 4.0), and the Philippine Standard Geographic Code of the Philippine Statistics Authority."
        />
        <ListRow
          title="Built-in map"
          subtitle="Natural Earth (public domain), drawn with Leaflet (BSD 2-Clause). Outlines are approximate and are not legal boundaries."
        />
        {tileAttribution ? (
          <ListRow title="Map tiles" subtitle={tileAttribution} />
        ) : null}
        <ListRow
          title="Fonts"
          subtitle="Pretendard Std and Geist Mono, both under the SIL Open Font License 1.1."
        />
      </RowGroup>
    </View>
  );
}
