import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DividedList } from '../../components/common';
import type { NumberedVisit } from './mapStops';
import { type MapVisitActions, MapVisitRow } from './MapVisitRow';

interface Props extends MapVisitActions {
  visits: readonly NumberedVisit[];
}

export function MapVisitList({ visits, ...actions }: Props): ReactNode {
  return (
    <View>
      <DividedList>
        {visits.map(item => (
          <MapVisitRow key={item.id} item={item} {...actions} />
        ))}
      </DividedList>
    </View>
  );
}
