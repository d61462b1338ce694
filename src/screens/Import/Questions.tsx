import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SelectField} from '../../components/forms/PickerField';
import type {Option} from '../../components/sheets/OptionSheet';
import {TierMark} from '../../components/TierMark';
import {RSVP_LABELS} from '../../constants/labels';
import {useAppTheme} from '../../constants/theme';
import type {OptionField} from '../../domain/import/cellValues';
import type {ColumnField} from '../../domain/import/columnTitles';
import type {EventDetails} from '../../types/entities';
import {formatQuantity} from '../../utils/formatNumber';
import {buildFieldOption, getColumnTitle} from './messages';
import type {PreviewState} from './useImportPreview';

/** A wrongly mapped column can have a different value in every row. */
const MAX_OPEN_QUESTION_COUNT = 5;
const FIELD_NOUNS: Record<OptionField, string> = {
  tier: 'tier',
  list: 'list',
  rsvp: 'RSVP',
};
const COUNT_OPTIONS = (['plus_ones', 'party_size', 'ignored'] as const).map(
  buildFieldOption,
);

/** Asks about each value and column that has no certain meaning. */
export function Questions({
  details,
  preview,
}: {
  details: EventDetails;
  preview: PreviewState;
}) {
  const {colors} = useAppTheme();
  const {choices, selection, unansweredValues, countQuestionIndex} = preview;
  if (
    selection.unknownValues.length === 0 &&
    countQuestionIndex === undefined
  ) {
    return null;
  }
  const shownValues = new Set([
    ...selection.unknownValues.slice(0, MAX_OPEN_QUESTION_COUNT),
    ...unansweredValues.slice(0, MAX_OPEN_QUESTION_COUNT),
  ]);

  function acceptDefaults() {
    preview.addAnswers(
      unansweredValues.map(({answerKey, field}) => [
        answerKey,
        choices.defaults[field],
      ]),
    );
  }

  return (
    <Card
      style={preview.openQuestionCount > 0 && {borderColor: colors.primary}}>
      {countQuestionIndex !== undefined && (
        <SelectField<ColumnField | undefined>
          label={`What are the numbers in “${getColumnTitle(preview.table, preview.layout, countQuestionIndex)}”?`}
          options={COUNT_OPTIONS}
          value={undefined}
          onChange={field =>
            field && preview.mapColumn(countQuestionIndex, field)
          }
        />
      )}
      {[...shownValues].map(({answerKey, field, text, rowCount}) => (
        <SelectField
          key={answerKey}
          label={`Which ${FIELD_NOUNS[field]} is “${text}”?`}
          hint={`Applies to ${formatQuantity(rowCount, 'guest')}`}
          options={getOptions(details, field)}
          value={choices.answers.get(answerKey) ?? ''}
          onChange={value => preview.addAnswers([[answerKey, value]])}
        />
      ))}
      {unansweredValues.length > MAX_OPEN_QUESTION_COUNT && (
        <AppText variant="small" color="textSecondary">
          {`And ${formatQuantity(unansweredValues.length - MAX_OPEN_QUESTION_COUNT, 'more question')}. If these look wrong, check Columns below.`}
        </AppText>
      )}
      {unansweredValues.length > 1 && (
        <Button
          label="Use the defaults for the rest"
          variant="secondary"
          layout="compact"
          onPress={acceptDefaults}
        />
      )}
    </Card>
  );
}

function getOptions(
  {tiers, lists}: EventDetails,
  field: OptionField,
): Option<string>[] {
  switch (field) {
    case 'tier':
      return tiers.map(tier => ({
        value: tier.id,
        label: tier.name,
        leading: <TierMark tier={tier} />,
      }));
    case 'list':
      return lists.map(list => ({value: list.id, label: list.name}));
    case 'rsvp':
      return Object.entries(RSVP_LABELS).map(([value, label]) => ({
        value,
        label,
      }));
  }
}
