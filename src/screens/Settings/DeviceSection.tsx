import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, SwitchRow, useToast } from '../../components/common';
import { updatePreferences } from '../../services/actions/preferenceActions';
import { useRunAction } from '../../store/hooks';
import { useGetPreferencesQuery } from '../../store/queries/practiceQueries';
import { AppLockRow } from './AppLockRow';

export function DeviceSection(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { showError } = useToast();
  const { data: preferences } = useGetPreferencesQuery();
  return (
    <Card isList title={t('settings.thisDevice')}>
      <SwitchRow
        label={t('settings.keepScreenOn')}
        description={t('settings.keepScreenOnDescription')}
        icon={faSun}
        isOn={preferences?.keepScreenOn ?? false}
        onChange={keepScreenOn => runAction(updatePreferences, { keepScreenOn }).catch(showError)}
      />
      <Divider />
      <AppLockRow />
    </Card>
  );
}
