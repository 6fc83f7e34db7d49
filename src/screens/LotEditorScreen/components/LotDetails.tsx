import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RowGroup} from '@/components/RowGroup';
import {ScrollBody} from '@/components/ScrollBody';
import {SwitchRow} from '@/components/SwitchRow';
import {TextField} from '@/components/TextField';
import {ValueRow} from '@/components/ValueRow';
import {
  MAX_LOT_NAME_LENGTH,
  describeMisclosure,
  formatClosureRatio,
} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';

import {BearingBasisField} from './BearingBasisField';
import {DeclaredAreaField} from './DeclaredAreaField';

export function LotDetails({header}: {header: ReactElement}) {
  const {lot, computation, editLot} = useOpenLot();
  const misclosureText = describeMisclosure(computation);

  return (
    <ScrollBody className="px-0">
      {header}
      <View className="gap-4 px-5">
        <TextField
          label="Lot name"
          placeholder="Lot and plan number"
          value={lot.name}
          onChangeText={name =>
            editLot(current => ({...current, name}), 'name')
          }
          maxLength={MAX_LOT_NAME_LENGTH}
          autoCapitalize="sentences"
          returnKeyType="done"
        />
        <DeclaredAreaField />
        <BearingBasisField />
        <RowGroup>
          <SwitchRow
            title="Compass-rule adjustment"
            subtitle={
              misclosureText
                ? 'Spreads the misclosure over the corners and the area. The courses stay as entered.'
                : 'Applies only to a lot whose closure is checked.'
            }
            value={lot.isAdjusted}
            onChange={isAdjusted =>
              editLot(current => ({...current, isAdjusted}))
            }
          />
          {misclosureText !== null && (
            <ValueRow label="Misclosure" value={misclosureText} isText />
          )}
          {misclosureText !== null && (
            <ValueRow
              label="Closure ratio"
              value={formatClosureRatio(computation)}
              isText
            />
          )}
        </RowGroup>
      </View>
    </ScrollBody>
  );
}
