import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/common';
import type { NumberedVisit } from './mapStops';
import { type MapVisitActions, MapVisitRow } from './MapVisitRow';

interface Props extends MapVisitActions {
  visits: readonly NumberedVisit[];
}

export function MapVisitList({ visits, ...actions }: Props): ReactNode {
  return (
    <View>
      {visits.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <MapVisitRow item={item} {...actions} />
        </Fragment>
      ))}
    </View>
  );
}
