import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceChips, FormTextField } from '../../components/common';
import { MAX_NAME_LENGTH } from '../../domain/inputSchemas';
import { type BodySitePhotos, isSameBodySite, type PhotoDetails } from '../../domain/media';
import { getErrorMessage } from '../../i18n/errorMessages';

interface Props {
  control: Control<PhotoDetails>;
  /** The patient's sites, which come first so that a wound keeps one name. */
  sites: readonly BodySitePhotos[];
}

export function BodySiteField({ control, sites }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'bodySite' });
  const usedNames = sites.map(site => site.bodySite);
  const otherNames = Object.values(t('media.bodySites', { returnObjects: true })).filter(
    name => !usedNames.some(usedName => isSameBodySite(usedName, name)),
  );
  // A follow-up lists only the patient's sites, which keeps the comment in view.
  const [isFollowUp, setIsFollowUp] = useState(usedNames.includes(field.value));
  const names = isFollowUp ? usedNames : [...usedNames, ...otherNames];
  const [isCustom, setIsCustom] = useState(field.value !== '' && !names.includes(field.value));

  function selectSite(name: string): void {
    setIsCustom(name === '');
    field.onChange(name);
  }

  return (
    <>
      <ChoiceChips
        label={t('media.photo.bodySite')}
        error={
          fieldState.error && !isCustom ? getErrorMessage(fieldState.error.message) : undefined
        }
        options={names.map(name => ({ value: name, label: name }))}
        value={isCustom ? null : field.value}
        onChange={selectSite}
      >
        {isFollowUp ? (
          <Chip
            icon={faPlus}
            label={t('media.photo.newSite')}
            onPress={() => setIsFollowUp(false)}
          />
        ) : (
          <Chip
            role="radio"
            icon={faPlus}
            label={t('common.other')}
            isSelected={isCustom}
            onPress={() => !isCustom && selectSite('')}
          />
        )}
      </ChoiceChips>
      {isCustom && (
        <FormTextField
          autoFocus
          control={control}
          name="bodySite"
          label={t('media.photo.customSite')}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
    </>
  );
}
