import type { VisitDetail } from '../../store/queries/visitQueries';

export interface SectionProps {
  detail: VisitDetail;
}

export interface SheetProps extends SectionProps {
  onClose(): void;
}
