import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaRecord } from '../../domain/media';
import { Tag } from '../common';

const APPEARANCES = {
  local: { tone: 'warning', icon: faClock },
  uploaded: { tone: 'neutral', icon: faCheck },
  exported: { tone: 'success', icon: faCheckDouble },
} as const;

export function UploadStateTag({ record: { uploadState } }: { record: MediaRecord }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Tag label={t(`media.uploadStates.${uploadState}`)} {...APPEARANCES[uploadState]} />
    </View>
  );
}
