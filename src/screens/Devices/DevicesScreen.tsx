import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BackHeader,
  Card,
  DividedList,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useGetDevicesQuery } from '../../store/queries/deviceQueries';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen({ route }: RootScreenProps<'Devices'>): ReactNode {
  const { t } = useTranslation();
  const practitionerId = route.params?.practitionerId;
  const owner = useGetPractitionersQuery().data?.find(({ id }) => id === practitionerId);
  const title = owner ? t('devices.memberTitle', { name: owner.displayName }) : t('devices.title');
  return (
    <Screen header={<BackHeader title={title} />}>
      <DeviceList practitionerId={practitionerId} />
    </Screen>
  );
}

function DeviceList({ practitionerId }: { practitionerId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const {
    data: devices,
    error,
    refetch,
  } = useGetDevicesQuery(practitionerId, { refetchOnMountOrArgChange: true });

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!devices) {
    return <LoadingState />;
  }
  if (devices.length === 0) {
    return (
      <EmptyState
        icon={faMobileScreen}
        title={t('devices.emptyTitle')}
        message={t('devices.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card isList>
        <DividedList>
          {devices.map(device => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </DividedList>
      </Card>
      <Card title={t('devices.lostTitle')}>
        <AppText color="textMuted">{t('devices.lostMessage')}</AppText>
      </Card>
    </>
  );
}
