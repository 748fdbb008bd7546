import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppLock } from '../../components/appLock/AppLockProvider';
import { ListRow, OptionSheet } from '../../components/common';

const TIMEOUTS_MIN = [1, 5, 30, 60, null];

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { isAvailable, timeoutMin, setTimeoutMin } = useAppLock();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('appLock.setting');

  function describeTimeout(minutes: number | null): string {
    return minutes === null ? t('appLock.off') : t('appLock.afterMinutes', { count: minutes });
  }

  if (!isAvailable) {
    return <ListRow icon={faLock} title={title} subtitle={t('appLock.unavailable')} />;
  }
  return (
    <>
      <ListRow
        icon={faLock}
        title={title}
        subtitle={describeTimeout(timeoutMin)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={TIMEOUTS_MIN.map(value => ({ value, label: describeTimeout(value) }))}
          value={timeoutMin}
          onChange={setTimeoutMin}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
