import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/common';
import { getSearchTerms, normalizeSearchText } from '../../domain/searchText';
import type { carePlan } from '../../i18n/en/carePlan';
import { spacing } from '../../styles/tokens';

type ActName = keyof typeof carePlan.suggestions;

/** The usual NGAP code of each act. It is empty where it depends on the patient or the protocol. */
const ACT_CODES: Record<ActName, string> = {
  bloodGlucose: 'AMI 1',
  insulin: 'AMI 1',
  anticoagulant: 'AMI 1',
  simpleDressing: '',
  complexDressing: 'AMI 4',
  bloodTest: 'AMI 1.5',
  hygiene: '',
  medication: '',
  intramuscular: 'AMI 1',
  stapleRemoval: '',
  infusion: '',
  compression: '',
  catheter: '',
  stoma: '',
  vaccination: '',
};

const MAX_SUGGESTION_COUNT = 6;

interface Props {
  text: string;
  onSelect(suggestion: { label: string; actCode: string }): void;
}

/** The common nursing acts that match `text`, most common first. */
export function CareSuggestions({ text, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const terms = getSearchTerms(text);
  const suggestions = (Object.keys(ACT_CODES) as ActName[])
    .map(name => ({ label: t(`carePlan.suggestions.${name}`), actCode: ACT_CODES[name] }))
    .filter(
      ({ label }) =>
        label !== text && terms.every(term => normalizeSearchText(label).includes(term)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    suggestions.length > 0 && (
      <View style={styles.chips}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion.label}
            label={suggestion.label}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
