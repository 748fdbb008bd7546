import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../routes/types';
import { VisitDetailView } from './VisitDetailView';

export function VisitDetailScreen({
  navigation,
  route,
}: RootScreenProps<'VisitDetail'>): ReactNode {
  return (
    <VisitDetailView
      visitId={route.params.visitId}
      onOpenNextVisit={visitId => navigation.setParams({ visitId })}
    />
  );
}
